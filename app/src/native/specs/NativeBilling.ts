import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

type NativeOffer = {
  basePlanId: string;
  /** Null for the base plan itself. */
  offerId: string | null;
  offerToken: string;
  /** The price fields describe the offer's last, recurring phase. */
  formattedPrice: string;
  priceMicros: number;
  currencyCode: string;
};

/** Each method rejects with the `BillingResponseCode`, as a string, in `code`. */
export interface Spec extends TurboModule {
  listOffers(productId: string): Promise<NativeOffer[]>;
  /** Resolves to purchase tokens when Google Play's sheet closes. */
  launchPurchase(
    productId: string,
    offerToken: string,
    obfuscatedAccountId: string,
  ): Promise<string[]>;
  listPurchaseTokens(productId: string): Promise<string[]>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SorrelBilling');
