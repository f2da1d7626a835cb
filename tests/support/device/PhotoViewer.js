import { Image } from 'react-native';

export default function PhotoViewer({ source }) {
  return <Image aria-label="Full-screen photo" source={source} />;
}
