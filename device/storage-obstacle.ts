/** Why the stored data cannot be reached at all. Only a browser has these. */
export type Obstacle = 'insecure' | 'blocked' | 'private' | 'unsupported' | 'engine' | 'locked';

export class StorageObstacle extends Error {
  constructor(readonly obstacle: Obstacle) {
    super(obstacle);
  }
}
