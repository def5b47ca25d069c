/** What a chat puts before each message when several are copied: "[9/1/27, 19:02] Ana: ". */
const SENT =
  /^(?:\[(?=[^\]\n]*\d:\d\d)[\d/.:, apm-]{8,30}\]|[\d/.-]{6,10},? \d{1,2}:\d\d[ apm.]* -) ([^:\n]{1,60}):(.*)/gim;
/** "7", "yo el 7" or "eu": the sender is the player. */
const OF_THEMSELVES =
  /^ (?:(?:yo|eu|me|I['’]m|in|too|voy|vou|tambi?é[nm]|cuenta conmigo)(?: |$))*(?:(?:el |la |[oa] |#)?(\d\d?)(?: para m[ií]m?| please)?)? *$/i;

export const withoutSenders = (text: string) =>
  text.replace(SENT, (_, sender: string, message: string) => {
    const own = message.trim() && OF_THEMSELVES.exec(message);
    return own ? `${sender} ${own[1] ?? ''}` : message;
  });

/** After a whole word, unlike the stop in "Fco. Javier"; or before a label. */
const SENTENCE_END =
  /(?<=[a-zà-ÿ]{3}|\))[.!?] (?=[A-ZÀ-Þ])|(?<=\D)[.!?] (?=[A-ZÀ-Þ][^,.:]{2,30}:)/g;

/** A paragraph that runs through names gets a line for each sentence. Names in a row of cells get commas. */
export const inSentences = (text: string) =>
  text.replace(/^(?:[^,\t\n]+[,\t]){3}.*/gm, line =>
    line.replaceAll('\t', ', ').replace(SENTENCE_END, '\n'),
  );
