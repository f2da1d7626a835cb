export * from '../../../dev/fakePushService';
