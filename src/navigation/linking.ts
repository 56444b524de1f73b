import type { LinkingOptions } from '@react-navigation/native';
import { linkTo } from '../../domain/links';
import type { StackParams } from './params';

export const LINK_CONFIG: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        MyEvents: 'events',
        Requests: 'requests',
        Parties: 'parties',
        Interested: 'interested',
        Bookings: 'bookings',
        Messages: 'messages',
        MyProfile: 'profile',
      },
    },
    EventEditor: 'plan/:eventId?',
    EventDetail: linkTo.event(':eventId'),
    Lineup: `${linkTo.event(':eventId')}/lineup`,
    EventMoney: `${linkTo.event(':eventId')}/money`,
    Offers: linkTo.offers(':needId'),
    RequestDetail: linkTo.request(':needId'),
    EngagementDetail: linkTo.engagement(':engagementId'),
    Payment: `${linkTo.engagement(':engagementId')}/pay`,
    Chat: linkTo.chat(':bidId'),
    Profile: linkTo.profile(':userId'),
    Party: linkTo.listing(':eventId'),
    Calendar: 'calendar',
    Earnings: 'earnings',
    Notifications: 'notifications',
    Settings: 'settings',
  },
};
