const segmenter = (granularity: 'word' | 'grapheme') => {
  const segments = new Intl.Segmenter('en', {granularity});
  return (text: string) => Array.from(segments.segment(text), each => each.segment);
};

/** Where a line may end, best first. Thai and Chinese have no spaces, and a long code has no words. */
const SPLITTERS = [(text: string) => text.split(/(?<= )/), segmenter('word'), segmenter('grapheme')];

/** Breaks text into lines that `fits` accepts. */
export function wrap(text: string, fits: (line: string) => boolean): string[] {
  function pieces(part: string, depth = 0): string[] {
    const split = SPLITTERS[depth];
    return !split || fits(part.trimEnd()) ? [part] : split(part).flatMap(piece => pieces(piece, depth + 1));
  }
  return text.split('\n').flatMap(paragraph => {
    const lines: string[] = [];
    let line = '';
    for (const piece of pieces(paragraph)) {
      if (line !== '' && !fits((line + piece).trimEnd())) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    return [...lines, line.trimEnd()];
  });
}
