import { printable } from './feed-error';

const MAX_EXAMPLES = 20;

/** One kind of thing that was left out of a file, or put right in it. */
export interface Finding {
  file: string;
  /** A plural phrase that reads on from the count, such as "stops with no usable position". */
  what: string;
  count: number;
  /** The first few, by name or id. */
  examples: string[];
}

/** What the readers read, skipped and mended. It is plain data, so it can be cached with the network. */
export interface ImportReport {
  read: Finding[];
  skipped: Finding[];
  mended: Finding[];
}

export function emptyReport(): ImportReport {
  return { read: [], skipped: [], mended: [] };
}

function findingIn(findings: Finding[], file: string, what: string): Finding {
  const known = findings.find((finding) => finding.what === what && finding.file === file);
  if (known) return known;
  const finding = { file, what, count: 0, examples: [] };
  findings.push(finding);
  return finding;
}

/** Counts one more of a kind: `note(report.skipped, 'bus/trips.txt', 'trips with no calls', tripId)`. */
export function note(findings: Finding[], file: string, what: string, example?: string): void {
  const finding = findingIn(findings, file, what);
  finding.count++;
  if (example === undefined || finding.examples.length === MAX_EXAMPLES) return;
  if (!finding.examples.includes(example)) finding.examples.push(example);
}

/** Counts many at once: `tally(report.read, 'bus/stops.txt', 'stops', 2400)`. */
export function tally(findings: Finding[], file: string, what: string, count: number): void {
  if (count > 0) findingIn(findings, file, what).count += count;
}

export function mergeReports(reports: readonly ImportReport[]): ImportReport {
  return {
    read: reports.flatMap((report) => report.read),
    skipped: reports.flatMap((report) => report.skipped),
    mended: reports.flatMap((report) => report.mended),
  };
}

/** The report as lines for a terminal or a log. */
export function describeReport(report: ImportReport): string[] {
  const describe = (verb: string, findings: Finding[]): string[] =>
    findings.map(({ file, what, count, examples }) => {
      const more = count > examples.length && examples.length === MAX_EXAMPLES ? ', …' : '';
      const named = examples.length > 0 ? ` (${examples.join(', ')}${more})` : '';
      return printable(`${verb} ${count.toLocaleString('en-GB')} ${what} in ${file}${named}`);
    });
  return [
    ...describe('Read', report.read),
    ...describe('Skipped', report.skipped),
    ...describe('Mended', report.mended),
  ];
}
