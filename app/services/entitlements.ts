export interface Entitlements {
  /** The products that the user has a right to. */
  products: readonly string[];
}

/** What a billing service would implement. */
export interface EntitlementService {
  getEntitlements(): Promise<Entitlements>;
  /** Resolves with the entitlements as they are afterwards. */
  purchase(productId: string): Promise<Entitlements>;
}

const FIXED: Entitlements = { products: [] };

/** The local version: nothing is sold, so a purchase changes nothing. No feature depends on a product. */
export const entitlements: EntitlementService = {
  getEntitlements: async () => FIXED,
  purchase: async () => FIXED,
};
