export const { NotificationFeedbackType } = jest.requireActual('expo-haptics');

export const notificationAsync = jest.fn(async () => {});
