"""Input limits that the models, the API, the portal and the console share."""

MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 500
MAX_SEARCH_LENGTH = 100
MAX_JSON_BYTES = 64 * 1024
