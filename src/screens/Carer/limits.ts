/** The server's limit for a step's note and a reason to withdraw. */
export const MAX_NOTE_CHARACTERS = 500;

/** The server's limit for the texts of a report and an incident. */
export const MAX_REPORT_CHARACTERS = 1000;
