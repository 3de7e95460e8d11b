import './state/position/positionTask';

import 'expo-router/entry';
