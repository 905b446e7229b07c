/** The id of the one-time unlock, in both App Store Connect and the Play Console. */
export const PRODUCT_ID = 'app.fallow.journal.unlock';
