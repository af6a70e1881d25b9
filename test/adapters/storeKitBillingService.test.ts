import { PRODUCT_IDS } from "../../constants/billing";
import { createStoreKitBillingService } from "../../services/billing/storeKitBillingService";

const TRIAL = {
  isFreeTrial: true,
  isEligible: true,
  periodUnit: "week",
  periodValue: 1,
};
const TRANSACTION = {
  productId: PRODUCT_IDS.monthly,
  isVerified: true,
  isUpgraded: false,
  expiresAt: Date.parse("2027-02-11T10:00Z"),
};
const PURCHASE = {
  productId: PRODUCT_IDS.monthly,
  expiresAt: "2027-02-11T10:00:00.000Z",
  isRevoked: false,
};

const createService = (nativeMethods) =>
  createStoreKitBillingService(nativeMethods);

const readEntitlements = (transaction) =>
  createService({
    getTransactions: async () => [transaction],
  }).currentEntitlements();

test("offers are ordered annual, monthly, lifetime, with the store's prices", async () => {
  const products = [
    { id: PRODUCT_IDS.lifetime, displayPrice: "39,99 €" },
    { id: PRODUCT_IDS.monthly, displayPrice: "2,99 €" },
    { id: PRODUCT_IDS.annual, displayPrice: "19,99 €" },
  ];

  const offers = await createService({
    getProducts: async () => products,
  }).getOffers();

  expect(
    offers.map(({ plan, displayPrice }) => `${plan} ${displayPrice}`),
  ).toEqual(["annual 19,99 €", "monthly 2,99 €", "lifetime 39,99 €"]);
});

test.each([
  [TRIAL, 7],
  [{ ...TRIAL, periodUnit: "day", periodValue: 3 }, 3],
  [{ ...TRIAL, isEligible: false }, null],
  [{ ...TRIAL, isFreeTrial: false }, null],
  [undefined, null],
])(
  "the introductory offer %j gives trialDays %s",
  async (introductoryOffer, expectedDays) => {
    const service = createService({
      getProducts: async () => [
        { id: PRODUCT_IDS.annual, displayPrice: "$19.99", introductoryOffer },
      ],
    });

    expect((await service.getOffers())[0].trialDays).toBe(expectedDays);
  },
);

test.each([
  [
    { status: "purchased", transaction: TRANSACTION },
    { status: "purchased", purchase: PURCHASE },
  ],
  [{ status: "cancelled" }, { status: "cancelled" }],
  [{ status: "pending" }, { status: "pending" }],
])("purchase result %# is passed on", async (nativeResult, expectedResult) => {
  expect(
    await createService({ purchase: async () => nativeResult }).purchase(
      PRODUCT_IDS.monthly,
    ),
  ).toEqual(expectedResult);
});

test.each([
  [
    "unverified",
    {
      status: "purchased",
      transaction: { productId: PRODUCT_IDS.lifetime, isVerified: false },
    },
  ],
  ["malformed", { status: "purchased" }],
])("a purchase that is %s fails", async (_description, nativeResult) => {
  await expect(
    createService({ purchase: async () => nativeResult }).purchase(
      PRODUCT_IDS.lifetime,
    ),
  ).rejects.toMatchObject({ code: "failed" });
});

test("an unverified transaction is not an entitlement", async () => {
  expect(
    await readEntitlements({
      productId: PRODUCT_IDS.lifetime,
      isVerified: false,
    }),
  ).toEqual([]);
});

test("a grace period extends expiresAt", async () => {
  expect(
    await readEntitlements({
      ...TRANSACTION,
      gracePeriodExpiresAt: Date.parse("2027-02-27T10:00Z"),
    }),
  ).toMatchObject([{ expiresAt: "2027-02-27T10:00:00.000Z" }]);
});

test.each([{ revokedAt: 1 }, { isUpgraded: true }])(
  "a transaction with %j is revoked",
  async (fields) => {
    expect(await readEntitlements({ ...TRANSACTION, ...fields })).toMatchObject(
      [{ isRevoked: true }],
    );
  },
);

test.each([
  ["restore", 1],
  ["currentEntitlements", 0],
])(
  "%s syncs with the App Store %i times",
  async (methodName, expectedCallCount) => {
    const syncWithAppStore = jest.fn();

    await createService({ syncWithAppStore, getTransactions: async () => [] })[
      methodName
    ]();

    expect(syncWithAppStore).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test.each([
  ["ERR_STORE_OFFLINE", "offline"],
  ["ERR_STORE_CANCELLED", "cancelled"],
  ["ERR_UNEXPECTED", "failed"],
])(
  "the native error %s is reported as %s",
  async (nativeCode, expectedCode) => {
    const service = createService({
      getProducts: () =>
        Promise.reject(
          Object.assign(new Error("Native failure"), { code: nativeCode }),
        ),
    });

    await expect(service.getOffers()).rejects.toMatchObject({
      code: expectedCode,
    });
  },
);

test("a store update reaches the listener", () => {
  const addListener = jest.fn();
  const listener = () => {};

  createService({ addListener }).addUpdateListener(listener);

  expect(addListener).toHaveBeenCalledWith("onTransactionUpdate", listener);
});

test.each(["getOffers", "purchase", "restore", "currentEntitlements"])(
  "without the native module, %s reports the store as unavailable",
  async (methodName) => {
    await expect(createService(null)[methodName]()).rejects.toMatchObject({
      code: "unavailable",
    });
  },
);
