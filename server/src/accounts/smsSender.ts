const GATEWAY_TIMEOUT_MS = 10_000;

export interface SmsSender {
  /** `to` is an E.164 number. */
  sendSms(message: { to: string; text: string }): Promise<void>;
}

/** Posts each message to gatewayUrl as JSON `{ to, text }`. */
export function createGatewaySmsSender(gatewayUrl: string, bearerToken?: string): SmsSender {
  return {
    async sendSms(message) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
        },
        body: JSON.stringify(message),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`SMS gateway answered with status ${response.status}`);
    },
  };
}
