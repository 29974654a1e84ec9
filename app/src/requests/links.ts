import type { RequestDetail } from '@releve/core';
import { isAppleDevice } from './isAppleDevice';

/** An address kept as typed may name its town in any spelling, or only by postcode. */
export const fullAddress = ({ venueAddress, city }: Pick<RequestDetail, 'venueAddress' | 'city'>) =>
  /\b\d{5}\b/.test(venueAddress) || venueAddress.toLowerCase().includes(city.toLowerCase())
    ? venueAddress
    : `${venueAddress}, ${city}`;

/** Opens the device's maps app. A venue placed only at its town's centre is asked for by its address. */
export function directionsUrl(request: RequestDetail) {
  const { precision, lat, lng } = request;
  const destination = precision === 'town' ? encodeURIComponent(fullAddress(request)) : `${lat},${lng}`;
  return isAppleDevice ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}

export const phoneUrl = (phone: string) => `tel:${phone}`;

/** Encoded, so that an address cannot add recipients or a body to the mail. */
export const mailUrl = (email: string) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
