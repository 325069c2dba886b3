/** Members of the sample data. They exist only in the local emulators. */
export const PASSWORD = 'crate-digger';

export const LOGINS = {
  /** Has something on every screen. */
  collector: { email: 'collector@cratefold.test', handle: 'deep_cuts' },
  friend: { email: 'friend@cratefold.test', handle: 'side_b' },
  /** Reviews in Portuguese. */
  abroad: { email: 'abroad@cratefold.test', handle: 'lado_a' },
  moderator: { email: 'moderator@cratefold.test', handle: 'liner_notes' },
  /** Has nothing yet, so every screen shows its empty state. */
  newcomer: { email: 'newcomer@cratefold.test', handle: 'first_spin' },
};
