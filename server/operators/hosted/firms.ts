import type { TaxiOperator } from '../../model/services';
import { SetupError } from '../../setup-error';
import { type HostedSettings, isHosted, type OperatorSettings, STAND_IN_ID } from '../settings';

/** An operator as the network knows it. */
export interface KnownOperator {
  name: string;
  /** It runs taxis or DRT. */
  hasPickups: boolean;
}

/** A hosted operator. */
export interface Firm extends KnownOperator {
  id: string;
  email: string;
  stripeAccount: string | null;
  acceptsAutomatically: boolean;
  standIn: boolean;
}

/** So that a newcomer can try a firm's page. */
const STAND_IN_BY_HAND = 'sample:lomond-taxis';
const STAND_IN_PREFIX = `${STAND_IN_ID}:`;

export const standInFirmId = (operatorId: string): string => STAND_IN_PREFIX + operatorId;
export const isStandInFirm = (firmId: string): boolean => firmId.startsWith(STAND_IN_PREFIX);

/** A firm with no tariff, or whose id is mistyped, would wait for jobs for ever. A timetable's operators come and go, so they pass. */
export function checkServed(
  { operators, taxis }: { operators: OperatorSettings[]; taxis: TaxiOperator[] },
  known: ReadonlyMap<string, KnownOperator>,
): void {
  const hosted = operators.filter(isHosted).flatMap(({ serves }) => serves);
  const unpriced = taxis.find(({ id, tariff }) => !tariff && hosted.includes(id));
  if (unpriced)
    throw new SetupError(`${unpriced.name} is hosted, so it needs a "tariff": that sets the price of each job.`);

  for (const { id, serves } of operators.filter((operator) => !('url' in operator))) {
    const unknown = serves.find((operatorId) => !known.has(operatorId) && !operatorId.includes(':'));
    if (!unknown) continue;
    throw new SetupError(
      `The operator ${id} sells for "${unknown}", but no taxi or hire service has that id. ` +
        'Give it the same id as its service, or list the right ones in "serves".',
    );
  }
}

/** The network file's hosted operators, and with stand-ins, one for each operator in the network. */
export class Firms {
  constructor(
    private readonly settings: HostedSettings[],
    private readonly hasStandIns: boolean,
    private readonly known: () => ReadonlyMap<string, KnownOperator>,
  ) {}

  find(id: string): Firm | undefined {
    if (isStandInFirm(id)) return this.hasStandIns ? this.standIn(id.slice(STAND_IN_PREFIX.length)) : undefined;
    const found = this.settings.find((firm) => firm.id === id);
    return found && this.real(found);
  }

  /** One person may run several. */
  withEmail(address: string): Firm[] {
    const standIns = this.hasStandIns ? [...this.known().keys()].map((id) => this.standIn(id)) : [];
    return [...this.settings.map((firm) => this.real(firm)), ...standIns].filter(({ email }) => email === address);
  }

  private real({ id, email, serves, stripeAccount, acceptsAutomatically }: HostedSettings): Firm {
    const served = serves.flatMap((operatorId) => this.known().get(operatorId) ?? []);
    return {
      id,
      name: [...new Set(served.map(({ name }) => name))].join(', ') || id,
      hasPickups: served.some(({ hasPickups }) => hasPickups),
      email,
      stripeAccount: stripeAccount ?? null,
      acceptsAutomatically,
      standIn: false,
    };
  }

  private standIn(operatorId: string): Firm {
    const known = this.known().get(operatorId) ?? { name: operatorId, hasPickups: true };
    return {
      ...known,
      id: standInFirmId(operatorId),
      email: `${
        known.name
          .toLowerCase()
          .match(/[a-z0-9]+/g)
          ?.join('-') ?? STAND_IN_ID
      }@sample.invalid`,
      stripeAccount: null,
      acceptsAutomatically: operatorId !== STAND_IN_BY_HAND,
      standIn: true,
    };
  }
}
