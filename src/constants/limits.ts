const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const CONNECT_TIMEOUT_MS = 15_000;
export const SEARCH_DEBOUNCE_MS = 150;

export const MAX_PARALLEL_SERVERS = 8;
/** A run stops sending an unconfirmed password after this many sign-ins that ended without an answer. */
export const MAX_UNANSWERED_SIGN_INS = 2;
/** A report keeps this many characters from the end of each server's output. */
export const MAX_REPORT_OUTPUT_LENGTH = 20_000;

export const MAX_NAME_LENGTH = 40;
export const MAX_SCRIPT_NAME_LENGTH = 100;
export const MIN_EDITOR_FONT_SIZE = 10;
export const MAX_EDITOR_FONT_SIZE = 24;

/** Applies to a script and to a command. */
export const MAX_SCRIPT_BYTES = MEGABYTE;
export const MAX_HISTORY_ENTRIES = 500;
export const MAX_SCROLLBACK_LINES = 50_000;
export const MAX_SCROLLBACK_BYTES = 16 * MEGABYTE;
/** A longer output line is shown as several rows, because laying out one huge text view blocks the UI thread. */
export const MAX_OUTPUT_ROW_LENGTH = 1000;
export const MAX_PROGRESS_ACTIVITIES = 4;
export const OUTPUT_FLUSH_INTERVAL_MS = 80;
/** The Console offers Disconnect when a command is still running this long after Stop. */
export const INTERRUPT_TIMEOUT_MS = 3000;
/** JSON escapes a code unit to at most 6 bytes, so these keep a history list and a chunk within one stored value. */
export const MAX_INLINE_HISTORY_LENGTH = 256;
export const HISTORY_CHUNK_LENGTH = 200_000;

/** The pause in typing after which the server is asked for completions. */
export const COMPLETION_DEBOUNCE_MS = 40;
export const COMPLETION_TIMEOUT_MS = 10_000;
/** A command that has waited this long behind a query says so. */
export const BLOCKED_COMMAND_NOTICE_MS = 3000;
export const MAX_COMPLETED_INPUT_LENGTH = 4000;
export const MAX_SUGGESTIONS = 40;
export const MAX_HISTORY_SUGGESTIONS = 2;
export const MAX_FREQUENT_COMMANDS = 8;
/** Words are suggested from this many of the most frequent commands. */
export const MAX_INDEXED_HISTORY_COMMANDS = 100;
export const MAX_PINNED_COMMANDS = 20;
export const MAX_PINNED_COMMAND_LENGTH = 4000;

export const MAX_SSH_PACKET_BYTES = 256 * KILOBYTE;
/** Applies to unprocessed input, and to output that waits for a key exchange. Above any legitimate channel window. */
export const MAX_SSH_BUFFERED_BYTES = 8 * MEGABYTE;
export const MIN_SSH_WINDOW_BYTES = 256 * KILOBYTE;
export const MAX_SSH_WINDOW_BYTES = 2 * MEGABYTE;
export const MIN_RSA_MODULUS_BITS = 2048;
export const MAX_RSA_MODULUS_BITS = 16_384;
/** A round takes about 0.2 s on Hermes. ssh-keygen uses 16 or 24, and 100 is a common hardened value. */
export const MAX_BCRYPT_ROUNDS = 128;
export const MAX_PBKDF2_ITERATIONS = 600_000;
export const MAX_PSRP_MESSAGE_BYTES = 32 * MEGABYTE;
export const MAX_PSRP_PARTIAL_MESSAGES = 8;
export const MAX_XML_DEPTH = 100;

/** The server retains the first MAX_RETAINED_OBJECTS objects of each of the last MAX_RETAINED_RESULTS results. */
export const MAX_RETAINED_RESULTS = 5;
export const MAX_RETAINED_OBJECTS = 1000;
export const MAX_TABLE_COLUMNS = 30;
/** In characters. A longer value ends in an ellipsis: in a table and its export, and when copied from a row sheet. */
export const MAX_CELL_LENGTH = 4000;
export const MAX_PROPERTY_LENGTH = 100_000;
export const MAX_CELL_LIST_ITEMS = 50;

export const OVERVIEW_LIST_LENGTH = 5;
export const OVERVIEW_PART_TIMEOUT_MS = 30_000;
export const MAX_RECENT_ERRORS = 100;

export const MAX_GATEWAY_REDIRECTS = 10;
/** The input limit of the gateway is not documented. ASP.NET page methods accept about 100,000 characters by default. */
export const MAX_GATEWAY_LINE_LENGTH = 20_000;

export const MAX_PRIVATE_KEY_BYTES = 64 * KILOBYTE;
export const MAX_HELP_FILE_BYTES = 20 * MEGABYTE;
export const MAX_TRANSFER_FILE_BYTES = 64 * MEGABYTE;
export const MAX_FEED_BYTES = 5 * MEGABYTE;
export const MAX_REFERENCE_BUNDLE_BYTES = 64 * MEGABYTE;

export const REFERENCE_DOWNLOAD_TIMEOUT_MS = 60 * 60_000;
/** The longest time that the reference download may receive nothing. */
export const REFERENCE_STALL_TIMEOUT_MS = 30_000;
export const MAX_HELP_FILE_TOPICS = 5000;
/** In characters. Applies to one MAML command or provider, and to a whole about or alias file. */
export const MAX_HELP_TOPIC_SOURCE_LENGTH = 4 * MEGABYTE;
export const MAX_HELP_PARAMETERS = 1000;
export const MAX_HELP_PARAMETER_SETS = 200;
export const MAX_TOPIC_NAME_LENGTH = 300;
export const MAX_TOPIC_SYNOPSIS_LENGTH = 300;

export const CLOUD_TIMEOUT_MS = 90_000;
export const MAX_CLOUD_ATTEMPTS = 3;
/** A longer `Retry-After` fails the call instead of making the user wait. */
export const MAX_RETRY_DELAY_MS = 60_000;
export const MAX_CLOUD_REPLY_BYTES = 8 * MEGABYTE;
export const MAX_CLOUD_DIRECTORY_ENTRIES = 50_000;
export const MAX_CLOUD_COPY_NUMBER = 100;
/** Comparing two versions stops after this long, and the conflict is then shown without its lines. */
export const DIFF_TIMEOUT_MS = 1000;
export const MAX_DIFF_LINES = 200;
export const MAX_DIFF_LINE_LENGTH = 300;

export const FEED_TIMEOUT_MS = 20_000;
/** Opening News refreshes a feed whose cached copy is older than this. */
export const FEED_MAX_AGE_MS = 15 * 60_000;
export const MAX_FEED_ITEMS = 100;
export const MAX_FEED_FIELD_LENGTH = 8000;
export const MAX_FEED_TITLE_LENGTH = 200;
export const MAX_FEED_BODY_LENGTH = 600;

/** Android cannot read back an AsyncStorage value of about 2 MB, although the write succeeds. */
export const MAX_STORED_VALUE_BYTES = 1.5 * MEGABYTE;
export const MAX_STORAGE_BYTES = 256 * MEGABYTE;
/** Some iOS releases refuse a keychain value above 2,048 bytes. */
export const MAX_SECRET_CHUNK_BYTES = 2000;

/** These bound the editor's work for one keystroke. A longer line is shown without colours. */
export const MAX_COLORED_LINE_LENGTH = 20_000;
export const MAX_BRACKET_SEARCH_LINES = 300;
export const MAX_EDITOR_MATCH_COUNT = 1000;
/** Every keystroke rewrites the draft's journal. Past this length as JSON, the whole text is written once instead. */
export const MAX_DRAFT_JOURNAL_LENGTH = 16_000;
/** The editor's status bar follows typing after a pause of this length. */
export const EDITOR_STATUS_DEBOUNCE_MS = 250;
/** A longer script is not scanned for commands that change the server, and always asks before it runs. */
export const MAX_REVIEWED_SCRIPT_LENGTH = 100_000;
