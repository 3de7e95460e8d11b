import { decoder } from '../radar/readRadarFile.ts';
import type { Feed, FeedChoice, FeedContext } from './feed.ts';
import { folderFeed } from './folderFeed.ts';
import { liveFeed } from './live/liveFeed.ts';
import { standInFeed } from './standIn/standInFeed.ts';

export function createFeed(choice: FeedChoice, context: FeedContext): Feed {
  if (choice.mode === 'stand-in') return standInFeed(context);
  decoder.warm();
  return choice.mode === 'live' ? liveFeed(context) : folderFeed(choice, context);
}
