// The reader holds several copies of whatever it is given.
const PIECE_BYTES = 2 * 2 ** 20;

const ROW_NUMBER = /(<(?:\w+:)?(?:c|row) [^<>]*?\br="[A-Z]*)(\d+)/g;

/** A long sheet as several, each with the next of its rows. */
export function* piecesOf({buffer, byteOffset, length}: Uint8Array): Generator<string, undefined> {
  const sheet = Buffer.from(buffer, byteOffset, length);
  let start = sheet.indexOf('sheetData>') + 'sheetData>'.length;
  const head = sheet.toString('utf8', 0, start);
  const prefix = /<(\w+:)sheetData>$/.exec(head)?.[1] ?? '';
  const rowEnd = `</${prefix}row>`;
  for (let end; (end = sheet.indexOf(rowEnd, start + PIECE_BYTES)) >= 0; start = end + rowEnd.length) {
    yield `${head}${sheet.toString('utf8', start, end)}${rowEnd}</${prefix}sheetData></${prefix}worksheet>`;
  }
  yield head + sheet.toString('utf8', start);
}

/** Moves a piece's rows up to the top, since the reader would make up all the rows above them. */
export function movedUp(piece: string): {sheet: string; rowsAbove?: number} {
  let rowsAbove: number | undefined;
  const sheet = piece.replace(ROW_NUMBER, (_, tag: string, row: string) => {
    rowsAbove ??= Number(row) - 1;
    return `${tag}${Number(row) - rowsAbove}`;
  });
  return {sheet, rowsAbove};
}

/** Gives a workbook's shared texts for one piece. In a long table, those whose number it does not hold are left empty. */
export function sharedTextsOf(table: Uint8Array): (piece: string) => Uint8Array {
  if (table.length < PIECE_BYTES) return () => table;
  // One character for each byte, so that nothing is decoded.
  const xml = Buffer.from(table).toString('latin1');
  if (xml.includes('<!')) return () => table;
  const [head, ...texts] = xml.split(/(?=<(?:\w+:)?si[\s/>])/);
  const tail = texts.pop() ?? '';
  return piece => {
    const kept = Array<string>(texts.length).fill('<si/>');
    for (const [, number] of piece.matchAll(/>\s*(\d+)/g)) {
      const text = texts[Number(number)];
      if (text) kept[Number(number)] = text;
    }
    return Buffer.from(`${head}${kept.join('')}${tail}`, 'latin1');
  };
}
