import type { Api } from '../http/api';
import type { Database } from '../storage/database';
import { type Gateway, type GatewayName, GatewaySilence } from './gateway';
import { registerStandInPage, StandInGateway } from './stand-in';
import { stripeClient, StripeGateway, type StripeSettings } from './stripe';
import { type OnNews, registerStripeWebhook } from './stripe-webhook';

interface PaymentDeps {
  db: Database;
  publicUrl(): string;
  stripe: StripeSettings | undefined;
  standIns: boolean;
  onNews: OnNews;
  send?: typeof fetch;
}

export interface Gateways {
  /** For new payments. */
  current: GatewayName;
  /** A payment stays with the gateway that took it. */
  named(name: GatewayName): Gateway;
}

/** The stand-in's page exists only where there are stand-ins and no Stripe keys, so no real fare can be paid on it. */
export async function registerGateways(api: Api, deps: PaymentDeps): Promise<Gateways> {
  const { stripe: settings, onNews } = deps;
  const standIn = new StandInGateway(deps.db, deps.publicUrl);
  const gateways: Partial<Record<GatewayName, Gateway>> = { 'stand-in': standIn };
  if (settings) {
    const stripe = stripeClient(settings, deps.send);
    gateways.stripe = new StripeGateway(stripe);
    await api.register(async (scope: Api) => registerStripeWebhook(scope, stripe, settings.webhookSecret, onNews));
  } else if (deps.standIns) {
    await api.register((scope: Api) => registerStandInPage(scope, standIn, onNews));
  }
  return {
    current: deps.standIns && !settings ? 'stand-in' : 'stripe',
    named(name) {
      const gateway = gateways[name];
      if (!gateway) throw new GatewaySilence('STRIPE_SECRET_KEY is not set');
      return gateway;
    },
  };
}
