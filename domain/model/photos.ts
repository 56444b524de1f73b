/** `albums/{id}` */
export interface Album {
  id: string;
  ownerId: string;
  title: string;
  createdAt: number;
}

/** `photos/{id}`. A photo with no album is in the gallery. */
export interface Photo {
  id: string;
  ownerId: string;
  albumId: string | null;
  /** Like an avatar's, these are paths under the address of the Cloud Functions. */
  url: string;
  thumbnailUrl: string;
  createdAt: number;
}

export interface PhotoCollections {
  albums: Album;
  photos: Photo;
}
