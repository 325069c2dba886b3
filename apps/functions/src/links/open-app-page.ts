import { APP_SCHEME } from '@cratefold/contracts';

/**
 * Mail and chat apps only make web addresses tappable, so links lead here and this page opens the
 * app. It is the same for everyone: the target stays behind the `#`, in the browser.
 */
export const OPEN_APP_PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Open Cratefold</title>
  <style>
    body { margin: 0; min-height: 100vh; display: grid; place-content: center; justify-items: center;
      background: #0c0f14; color: #f7fafc; font: 17px system-ui, sans-serif; text-align: center; }
    p { margin: 0 20px 28px; color: #a9b4c0; }
    a { padding: 14px 28px; border-radius: 99px; background: #00b3a6; color: #0c0f14;
      font-weight: 600; text-decoration: none; }
  </style>
  <h1>Cratefold</h1>
  <p>Open this link on the phone that has Cratefold installed.</p>
  <a href="${APP_SCHEME}://">Open the app</a>
  <script>
    document.querySelector('a').href = '${APP_SCHEME}://' + location.hash.slice(2);
  </script>
</html>`;
