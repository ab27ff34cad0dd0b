import { dirname, resolve } from 'node:path';

import type { HireFleet } from '../../model/hire';
import type { HireScheme } from '../../model/services';
import { FeedError, unreadable } from '../feed-error';
import { parseDocument, readJson } from '../json-document';
import { describeSource, sourceSchema } from '../source';
import { discoverySchema, headerSchema } from './documents';
import { type GbfsDocuments, LONGEST_TTL_MS, readGbfs } from './read-gbfs';

/** Gives the document at a URL or path, as parsed JSON. */
export type LoadDocument = (location: string, headers?: Record<string, string>) => Promise<unknown>;

const MAX_DOCUMENT_BYTES = 32e6;
/** A `ttl` of 0 means "always refresh", which would be a busy loop. */
const SHORTEST_TTL_MS = 10_000;
const RETRY_MS = 15_000;

function isUrl(location: string): boolean {
  return /^[a-z][a-z\d+.-]+:/i.test(location);
}

function nameOf(location: string): string {
  return describeSource(sourceSchema.parse(location));
}

export function loadJson(location: string, headers: Record<string, string> = {}): Promise<unknown> {
  return readJson(isUrl(location) ? { url: location, headers } : { path: location }, MAX_DOCUMENT_BYTES);
}

/** A link in a feed on the web is always a URL, so it can never name a file on this server. */
function resolveLink(discovery: string, link: string): string {
  if (isUrl(link)) return link;
  return isUrl(discovery) ? new URL(link, discovery).href : resolve(dirname(discovery), link);
}

function sameOrigin(a: string, b: string): boolean {
  return isUrl(a) && isUrl(b) && new URL(a).origin === new URL(b).origin;
}

/** One scheme's documents, each fetched again when its own `ttl` is up. */
export class GbfsFeed {
  private readonly kept = new Map<string, { json: unknown; ttlMs: number; fetchedAt: number }>();

  constructor(
    readonly scheme: HireScheme,
    private readonly load: LoadDocument,
  ) {}

  /** How long to wait before reading again. */
  get waitMs(): number {
    return this.kept.get('station_status')?.ttlMs ?? RETRY_MS;
  }

  /** The counts are always fetched afresh. After a failure so is everything, in case the feed has moved. */
  async read(now: number): Promise<HireFleet> {
    this.kept.delete('station_status');
    try {
      return readGbfs(this.scheme, await this.documents(now), now);
    } catch (error) {
      this.kept.clear();
      throw error;
    }
  }

  private async documents(now: number): Promise<GbfsDocuments> {
    const { gbfs } = this.scheme;
    const links = parseDocument(nameOf(gbfs), discoverySchema, await this.document('gbfs', gbfs, now));
    const optional = async (name: keyof GbfsDocuments): Promise<unknown> => {
      const link = links.find((each) => each.name === name);
      return link && this.document(name, resolveLink(gbfs, link.url), now);
    };
    const required = async (name: keyof GbfsDocuments): Promise<unknown> => {
      if (links.some((each) => each.name === name)) return optional(name);
      throw new FeedError(nameOf(gbfs), null, `it lists no ${name}, and only hire from stations is planned`);
    };
    const [information, status, types, plans] = await Promise.all([
      required('station_information'),
      required('station_status'),
      optional('vehicle_types'),
      optional('system_pricing_plans').catch(() => undefined),
    ]);
    return {
      station_information: information,
      station_status: status,
      vehicle_types: types,
      system_pricing_plans: plans,
    };
  }

  private async document(name: string, location: string, now: number): Promise<unknown> {
    const kept = this.kept.get(name);
    if (kept && now >= kept.fetchedAt && now < kept.fetchedAt + kept.ttlMs) return kept.json;
    const { gbfs, headers } = this.scheme;
    const json = await this.load(location, sameOrigin(gbfs, location) ? headers : {}).catch((error: unknown) => {
      throw unreadable(nameOf(location), error);
    });
    const ttlMs = (headerSchema.safeParse(json).data?.ttl ?? 0) * 1000;
    this.kept.set(name, { json, ttlMs: Math.max(SHORTEST_TTL_MS, Math.min(ttlMs, LONGEST_TTL_MS)), fetchedAt: now });
    return json;
  }
}
