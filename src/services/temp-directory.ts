/** Holds files that are unverified or only exist to be shared. It is deleted at every launch. */
export const TEMP_DIRECTORY = 'temp';
