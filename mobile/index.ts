import './state/positionTask';

import 'expo-router/entry';
