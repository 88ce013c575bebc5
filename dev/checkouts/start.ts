import { StandInFlutterwave } from './flutterwave.ts';
import { StandInPaystack } from './paystack.ts';

export interface Checkouts {
  paystack: StandInPaystack;
  flutterwave: StandInFlutterwave;
  /** The settings that point the server's real clients at these. */
  env: Record<string, string>;
  stop: () => Promise<unknown>;
}

export async function startCheckouts(host = '127.0.0.1', publicHost = host): Promise<Checkouts> {
  const paystack = new StandInPaystack();
  const flutterwave = new StandInFlutterwave();
  const env = {
    PAYSTACK_API_URL: await paystack.start(host, publicHost),
    PAYSTACK_SECRET_KEY: paystack.secretKey,
    FLUTTERWAVE_API_URL: await flutterwave.start(host, publicHost),
    FLUTTERWAVE_SECRET_KEY: flutterwave.secretKey,
    FLUTTERWAVE_WEBHOOK_HASH: flutterwave.webhookHash,
  };
  return {
    paystack,
    flutterwave,
    env,
    stop: () => Promise.all([paystack.stop(), flutterwave.stop()]),
  };
}
