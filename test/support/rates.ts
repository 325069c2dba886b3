/** A reply in the ECB's daily format, with one rate. */
export function ratesXml(dollarsPerEuro: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
      <Cube><Cube time='2026-01-02'><Cube currency='USD' rate='${dollarsPerEuro}'/></Cube></Cube>
    </gesmes:Envelope>`;
}
