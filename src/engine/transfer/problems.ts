/** Why a file is refused, in words for the coach. */
export class FileProblem extends Error {
  title: string;

  constructor(title: string, message: string) {
    super(message);
    this.title = title;
  }
}

export const notOurFile = (
  advice = 'Choose a team file or a backup, just as Rombo exported it.',
) => new FileProblem('This file is not a team file', advice);

export const newerFile = () =>
  new FileProblem(
    'This file is from a newer version',
    'Update Rombo, then import it again.',
  );

export const faultyFile = (message: string) =>
  new FileProblem('This file cannot be imported', message);
