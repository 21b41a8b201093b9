type Credit = { name: string; author: string; license: string; url: string };
type CreditSection = { key: 'foods' | 'design' | 'software'; credits: Credit[] };

export const CREDIT_SECTIONS: CreditSection[] = [
  {
    key: 'foods',
    credits: [
      { name: 'Ciqual', author: 'Anses, France', license: 'Etalab 2.0', url: 'https://ciqual.anses.fr' },
      { name: 'Fineli', author: 'Finnish Institute for Health and Welfare', license: 'CC BY 4.0', url: 'https://fineli.fi' },
      { name: 'FoodData Central and FNDDS', author: 'USDA Agricultural Research Service', license: 'CC0', url: 'https://fdc.nal.usda.gov' },
      { name: 'Open Food Facts', author: 'Open Food Facts contributors', license: 'ODbL', url: 'https://world.openfoodfacts.org/data' },
    ],
  },
  {
    key: 'design',
    credits: [
      { name: 'Fluent Emoji', author: 'Microsoft', license: 'MIT', url: 'https://github.com/microsoft/fluentui-emoji' },
      { name: 'Literata', author: 'The Literata Project Authors', license: 'OFL 1.1', url: 'https://github.com/googlefonts/literata' },
      { name: 'Material Design Icons', author: 'Pictogrammers', license: 'Apache 2.0', url: 'https://github.com/Templarian/MaterialDesign' },
      { name: 'Body Highlighter', author: 'HichamELBSI', license: 'MIT', url: 'https://github.com/HichamELBSI/react-native-body-highlighter' },
    ],
  },
  {
    key: 'software',
    credits: [
      { name: 'React Native', author: 'Meta', license: 'MIT', url: 'https://reactnative.dev' },
      { name: 'React Navigation', author: 'React Navigation contributors', license: 'MIT', url: 'https://github.com/react-navigation/react-navigation' },
      { name: 'Reanimated', author: 'Software Mansion', license: 'MIT', url: 'https://github.com/software-mansion/react-native-reanimated' },
      { name: 'Expo modules', author: 'Expo', license: 'MIT', url: 'https://github.com/expo/expo' },
      { name: 'VisionCamera', author: 'Marc Rousavy', license: 'MIT', url: 'https://github.com/mrousavy/react-native-vision-camera' },
      { name: 'OP-SQLite', author: 'Oscar Franco', license: 'MIT', url: 'https://github.com/OP-Engineering/op-sqlite' },
      { name: 'Notifee', author: 'Invertase', license: 'Apache 2.0', url: 'https://github.com/invertase/notifee' },
      { name: 'Fuse.js', author: 'Kiro Risk', license: 'Apache 2.0', url: 'https://github.com/krisk/Fuse' },
    ],
  },
];
