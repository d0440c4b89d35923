// For the parts that a screen draws by the hundred. Only a browser has a lighter kind.
export {Text as PlainText, View as PlainView} from 'react-native';
