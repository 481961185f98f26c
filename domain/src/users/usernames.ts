/** How long a deleted member's username stays unavailable, so that no one can pose as them. */
export const USERNAME_RESERVATION_DAYS = 90;

/** Reserved as any part of a username. */
const STAFF_TITLE_PATTERN = /(^|_)(admin|administrator|moderator)s?(_|$)/;

/** Reserved alone or combined, so `support_team` is refused and `support_spindle` is not. */
const STAFF_WORDS_PATTERN =
  /^((the|official|wg|app|customer|community|admin|administrator|moderator|moderation|mod|support|staff|team|help|desk|service|security|trust|safety|system|root|billing|deleted(member|user|account)?)s?)+$/;

const LOOKALIKE_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
};

function isStaffSpelling(spelling: string): boolean {
  const letters = spelling.replaceAll('_', '');
  return (
    /woo[li]gather/.test(letters) ||
    STAFF_TITLE_PATTERN.test(spelling) ||
    STAFF_WORDS_PATTERN.test(letters)
  );
}

/** Whether members could take `username` for Woolgather's staff. A digit is read as a separator, and as a letter. */
export function isStaffUsername(username: string): boolean {
  const name = username.toLowerCase();
  return (
    isStaffSpelling(name.replace(/\d/g, '_')) ||
    isStaffSpelling(
      name.replace(/\d/g, digit => LOOKALIKE_LETTERS[digit] ?? '_'),
    )
  );
}
