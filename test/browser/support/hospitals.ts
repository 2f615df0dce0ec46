import type { Page } from '@playwright/test';

import { getButton } from './app';

export const HOSPITAL_CSV = `Name;Latitude;Longitude;Address;City;State;County;Trauma level;STEMI;Type
Maple Ridge Medical Center;44,0712;-123,0615;12 Maple Ridge Rd;Eugene;OR;Lane;II;yes;acute care
Cedar Flat Hospital;44,0301;-122,9012;7 Cedar Flat Way;Springfield;OR;Lane;IV;no;acute care
Santiam Fork Hospital;44,5301;-122,9071;40 Fork St;Lebanon;OR;Linn;;no;acute care
Lost Creek Hospital;43,9211;122,8103;3 Lost Creek Ln;Dexter;OR;Lane;;no;acute care
Stillwater Recovery Center;44,0433;-123,1202;9 Pond Ct;Eugene;OR;Lane;;no;rehabilitation
Sagebrush Regional Hospital;43,6101;-116,2104;88 Sage Blvd;Boise;ID;Ada;III;yes;acute care
`;

export async function openAdminHospitals(page: Page): Promise<void> {
  await getButton(page, /Admin console/).click();
  await getButton(page, /^Hospitals,/)
    .last()
    .click();
}
