import Papa from 'papaparse';
import { FileRefusal, IMPORT_LIMITS } from './reading';

const CHUNK_CHARACTERS = 256 * 1024;

/** The rows of a CSV text, parsed a chunk at a time so that the screen stays alive. */
export function parseRows(text: string, delimiter: string, firstRowNumber: number) {
  const rows: string[][] = [];
  return new Promise<string[][]>((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        // A stray quote swallows the rows after it. An error past `data` is only the chunk's cut-off last row.
        const broken = errors.find(({ row = 0 }) => row < data.length);
        if (broken) {
          const number = firstRowNumber + rows.length + (broken.row ?? 0);
          return reject(new FileRefusal('brokenQuotes', String(number)));
        }
        for (const row of data) rows.push(row);
        // Twice the limit leaves room for a blank line after every row.
        if (rows.length > 2 * IMPORT_LIMITS.rows) return reject(new FileRefusal('tooManyRows'));
        setTimeout(() => parser.resume());
      },
      complete: () => resolve(rows),
    });
  });
}
