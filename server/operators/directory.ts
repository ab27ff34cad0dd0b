import { type OperatorAddress, OperatorClient, OperatorSilence } from './client';
import { type OperatorSettings, STAND_IN_ID } from './settings';

/** Who sells whose legs. A seller is one address that speaks the protocol, for one operator or for several. */
export class OperatorDirectory {
  private readonly sellers = new Map<string, OperatorClient>();
  private readonly sellerIds = new Map<string, string>();

  /** The stand-in, where there is one, sells every leg that nobody else does. */
  constructor(operators: OperatorSettings[], standIn?: OperatorAddress, send?: typeof fetch) {
    for (const { id, url, secret, serves } of operators) {
      this.sellers.set(id, new OperatorClient({ id, url: () => url, secret }, send));
      for (const operatorId of serves) this.sellerIds.set(operatorId, id);
    }
    if (standIn) this.sellers.set(STAND_IN_ID, new OperatorClient(standIn, send));
  }

  sellerOf(operatorId: string): OperatorClient | undefined {
    return this.find(this.sellerIds.get(operatorId) ?? STAND_IN_ID);
  }

  find(sellerId: string): OperatorClient | undefined {
    return this.sellers.get(sellerId);
  }

  /** One that has left the network file while it has open orders is as good as silent. */
  seller(sellerId: string): OperatorClient {
    const seller = this.find(sellerId);
    if (!seller) throw new OperatorSilence(`${sellerId} is not among the network file’s operators`);
    return seller;
  }
}
