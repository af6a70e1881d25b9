import { SITE_CODES } from "../../constants/sites";
import { createSites, selectNextSite } from "../../domain/siteRotation";

const createUsage = (datesByCode) =>
  Object.fromEntries(
    Object.entries(datesByCode).map(([code, date]) => [
      code,
      { takenAt: `${date}T08:00:00.000Z`, utcOffsetMinutes: 0 },
    ]),
  );

test("with no injection, the first enabled site is next", () => {
  expect(selectNextSite(createSites(["THIGH_R", "ARM_L"]), {})).toBe("THIGH_R");
});

test("an unused site comes before a used one", () => {
  expect(
    selectNextSite(
      createSites(["ABD_L", "ARM_R"]),
      createUsage({ ABD_L: "2020-01-01" }),
    ),
  ).toBe("ARM_R");
});

test("among used sites, the least recently used is next", () => {
  const usage = createUsage({
    ABD_L: "2027-01-06",
    ABD_R: "2026-12-23",
    THIGH_L: "2026-12-30",
  });

  expect(
    selectNextSite(createSites(["ABD_L", "ABD_R", "THIGH_L"]), usage),
  ).toBe("ABD_R");
});

test("order breaks a tie", () => {
  const sites = createSites(SITE_CODES).map((site) => ({
    ...site,
    order: SITE_CODES.length - site.order,
  }));

  expect(selectNextSite(sites, {})).toBe("ARM_R");
});
