import { APACHE_TEXT, ISC_TEXT, MIT_TEXT } from './licenseTexts.data';

type License = { name: string; url: string; text?: string };
export type Credit = { name: string; author: string; url?: string; license: License; notice: string };
type CreditSection = { key: 'foods' | 'design' | 'software'; credits: Credit[] };

const ETALAB: License = { name: 'Etalab Open Licence 2.0', url: 'https://spdx.org/licenses/etalab-2.0.html' };
const CC_BY: License = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC0: License = { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' };
const ODBL: License = { name: 'Open Database License', url: 'https://opendatacommons.org/licenses/odbl/1-0/' };
/** Its text ships beside the font files, as `OFL.txt`. */
const OFL: License = { name: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org' };
const APACHE: License = { name: 'Apache License 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0', text: APACHE_TEXT };
const MIT: License = { name: 'MIT License', url: 'https://opensource.org/license/mit', text: MIT_TEXT };
const ISC: License = { name: 'ISC License', url: 'https://opensource.org/license/isc-license-txt', text: ISC_TEXT };

const MIT_LIBRARY_NOTICES = [
  '@babel/runtime\nCopyright (c) 2014-present Sebastian McKenzie and other contributors',
  '@hookform/resolvers, react-hook-form\nCopyright (c) 2019-present Beier(Bill) Luo',
  '@op-engineering/op-sqlite\nCopyright 2021 Oscar Franco',
  '@react-native-community/netinfo, react-native-image-picker\nCopyright (c) 2015-present, Facebook, Inc.',
  '@react-native-vector-icons/material-design-icons, react-native-keychain\nCopyright (c) 2015 Joel Arvidsson',
  '@react-navigation/bottom-tabs, @react-navigation/native, @react-navigation/native-stack\nCopyright (c) 2017 React Navigation Contributors',
  '@shopify/flash-list\nCopyright 2022-present, Shopify Inc.',
  '@tanstack/react-query\nCopyright (c) 2021-present Tanner Linsley',
  'axios\nCopyright (c) 2014-present Matt Zabriskie & Collaborators',
  'date-fns\nCopyright (c) 2021 Sasha Koss and Lesha Koss',
  'es-toolkit\nCopyright (c) 2024 Viva Republica, Inc.',
  'expo, expo-file-system, expo-image-manipulator\nCopyright (c) 2015-present 650 Industries, Inc. (aka Expo)',
  'i18next\nCopyright (c) 2011-present i18next',
  'react, react-native\nCopyright (c) Meta Platforms, Inc. and affiliates.',
  'react-error-boundary\nCopyright (c) 2020 Brian Vaughn',
  'react-i18next\nCopyright (c) 2015-present i18next',
  'react-native-config\nCopyright (c) 2015 Lugg',
  'react-native-gesture-handler, react-native-reanimated\nCopyright (c) 2016 Software Mansion',
  'react-native-get-random-values\nCopyright (c) 2018, 2020 Linus Unnebäck',
  'react-native-haptic-feedback\nCopyright (c) 2018 Michael Kuczera',
  'react-native-keyboard-controller\nCopyright (c) 2021 Kiryl Ziusko',
  'react-native-localize\nCopyright (c) 2017-present, Mathieu Acthernoene',
  'react-native-nitro-image, react-native-vision-camera, react-native-vision-camera-barcode-scanner\nCopyright (c) Marc Rousavy',
  'react-native-nitro-modules\nCopyright (c) 2024 Marc Rousavy',
  'react-native-passkey\nCopyright (c) 2022 mtrx0',
  'react-native-reorderable-list\nCopyright (c) 2024 Omar Mahili',
  'react-native-safe-area-context\nCopyright (c) 2019 Th3rd Wave',
  'react-native-screens\nCopyright (c) 2018 Software Mansion',
  'react-native-share\nCopyright (c) 2015 Esteban Fuentealba, Mateus Andrade, Mike Hardy, João Marins',
  'react-native-svg\nCopyright (c) 2015-2016 Horcrux',
  'react-native-worklets\nCopyright (c) 2024 nobody',
  'uuid\nCopyright (c) 2010-2020 Robert Kieffer and other contributors',
  'zod\nCopyright (c) 2025 Colin McDonnell',
];

export const CREDIT_SECTIONS: CreditSection[] = [
  {
    key: 'foods',
    credits: [
      // Etalab's licence requires the edition, so keep it equal to the imported one.
      { name: 'Ciqual', author: 'Anses, France', license: ETALAB, url: 'https://ciqual.anses.fr', notice: 'Source: Anses, Ciqual French food composition table, 2025. Adapted by Sorrel.' },
      { name: 'Fineli', author: 'Finnish Institute for Health and Welfare', license: CC_BY, url: 'https://fineli.fi', notice: '© Finnish Institute for Health and Welfare, Fineli. Adapted by Sorrel.' },
      { name: 'FoodData Central and FNDDS', author: 'USDA Agricultural Research Service', license: CC0, url: 'https://fdc.nal.usda.gov', notice: 'Source: U.S. Department of Agriculture, Agricultural Research Service. Adapted by Sorrel.' },
      {
        name: 'Open Food Facts',
        author: 'Open Food Facts contributors',
        license: ODBL,
        url: 'https://world.openfoodfacts.org',
        notice: 'Contains information from Open Food Facts, which is made available here under the Open Database License (ODbL). Adapted by Sorrel.',
      },
    ],
  },
  {
    key: 'design',
    credits: [
      { name: 'Fluent Emoji', author: 'Microsoft', license: MIT, url: 'https://github.com/microsoft/fluentui-emoji', notice: 'Copyright (c) Microsoft Corporation.' },
      { name: 'Literata', author: 'Literata Project', license: OFL, url: 'https://github.com/googlefonts/literata', notice: 'Copyright 2017 The Literata Project Authors' },
      { name: 'Material Design Icons', author: 'Pictogrammers', license: APACHE, url: 'https://github.com/Templarian/MaterialDesign', notice: 'Icons by Pictogrammers and their contributors.' },
      { name: 'Body Highlighter', author: 'Hicham Elabbassi', license: MIT, url: 'https://github.com/HichamELBSI/react-native-body-highlighter', notice: 'Copyright (c) 2022 ELABBASSI Hicham' },
    ],
  },
  {
    key: 'software',
    credits: [
      { name: 'React Native and other libraries', author: 'Meta and others', license: MIT, notice: MIT_LIBRARY_NOTICES.join('\n\n') },
      { name: 'Notifee', author: 'Invertase', license: APACHE, url: 'https://github.com/invertase/notifee', notice: 'Copyright (c) 2016-present Invertase Limited' },
      { name: 'Fuse.js', author: 'Kiro Risk', license: APACHE, url: 'https://github.com/krisk/Fuse', notice: 'Copyright 2017 Kirollos Risk' },
      { name: 'intl-pluralrules', author: 'Eemeli Aro', license: ISC, url: 'https://github.com/eemeli/intl-pluralrules', notice: 'Copyright 2015-2018 by Eemeli Aro' },
    ],
  },
];
