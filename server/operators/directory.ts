import type { PaidTo } from '@/lib/domain/booking/booking';
import type { Mode } from '@/lib/domain/mode';

import { type OperatorAddress, OperatorClient } from './client';
import { type Firms, standInFirmId } from './hosted/firms';
import type { HostedOrders } from './hosted/orders';
import { HostedSeller } from './hosted/seller';
import { OperatorSilence, type Seller } from './seller';
import { isHosted, type OperatorSettings, sellsHere, STAND_IN_ID } from './settings';

/** How one operator's legs are sold. A booking's part records it, and keeps to it if the network file changes. */
export interface Sale {
  sellerId: string;
  operatorId: string;
  paidTo: PaidTo;
}

interface DirectoryDeps {
  operators: OperatorSettings[];
  firms: Firms;
  hostedOrders: HostedOrders;
  /** It sells every leg that nobody else does: on its own checkout for these modes, and else as a hosted firm. */
  standIn?: { address: OperatorAddress; checkoutModes: readonly Mode[] };
  send?: typeof fetch;
}

/** Who sells whose legs. A seller may act for one operator or for several. */
export class OperatorDirectory {
  private readonly clients = new Map<string, OperatorClient>();

  constructor(private readonly deps: DirectoryDeps) {
    const own = deps.operators.flatMap((one) => ('url' in one ? { ...one, url: () => one.url } : []));
    for (const address of [...own, ...(deps.standIn ? [deps.standIn.address] : [])]) {
      this.clients.set(address.id, new OperatorClient(address, deps.send));
    }
  }

  saleOf(operatorId: string, mode: Mode): Sale | undefined {
    const { operators, standIn } = this.deps;
    const seller = operators.find(({ serves }) => serves.includes(operatorId));
    if (seller) {
      const paidTo = !isHosted(seller) ? 'operator' : seller.paidInVehicle ? 'driver' : 'forthway';
      return sellsHere(seller) ? { sellerId: seller.id, operatorId, paidTo } : undefined;
    }
    const paidTo = standIn?.checkoutModes.includes(mode) ? 'operator' : 'forthway';
    return standIn && { sellerId: STAND_IN_ID, operatorId, paidTo };
  }

  seller(sale: Sale): Seller {
    return sale.paidTo === 'operator' ? this.client(sale) : this.hosted(sale);
  }

  findClient(sellerId: string): OperatorClient | undefined {
    return this.clients.get(sellerId);
  }

  /** One that has left the network file while it has open orders is as good as silent. */
  client({ sellerId }: Sale): OperatorClient {
    const client = this.findClient(sellerId);
    if (!client) throw new OperatorSilence(`${sellerId} is not among the network file’s operators`);
    return client;
  }

  /** Its orders can be cancelled even once it has left the network file. */
  hosted({ sellerId, operatorId }: Sale): HostedSeller {
    const firmId = sellerId === STAND_IN_ID ? standInFirmId(operatorId) : sellerId;
    return new HostedSeller(firmId, this.deps.firms.find(firmId), this.deps.hostedOrders);
  }
}
