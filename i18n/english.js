import ads from './messages/ads.json';
import auth from './messages/auth.json';
import catalog from './messages/catalog.json';
import catalogCopy from './messages/catalogCopy.json';
import common from './messages/common.json';
import errors from './messages/errors.json';
import face from './messages/face.json';
import favorites from './messages/favorites.json';
import home from './messages/home.json';
import learn from './messages/learn.json';
import onboarding from './messages/onboarding.json';
import photoScan from './messages/photoScan.json';
import product from './messages/product.json';
import profile from './messages/profile.json';
import reports from './messages/reports.json';
import requests from './messages/requests.json';
import reviews from './messages/reviews.json';
import scan from './messages/scan.json';
import sellers from './messages/sellers.json';
import skin from './messages/skin.json';
import staff from './messages/staff.json';
import tickets from './messages/tickets.json';
import verdict from './messages/verdict.json';

export const english = {
  ads,
  auth,
  catalog,
  catalogCopy,
  common,
  errors,
  face,
  favorites,
  home,
  learn,
  onboarding,
  photoScan,
  product,
  profile,
  reports,
  requests,
  reviews,
  scan,
  sellers,
  skin,
  staff,
  tickets,
  verdict,
};
