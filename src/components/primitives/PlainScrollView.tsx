export { ScrollView as PlainScrollView } from 'react-native';
