export type PhotoSource = 'camera' | 'gallery';

/** A JPEG of at most `MAX_SCAN_PHOTO_SIDE_PX` a side. */
export type Photo = {
  uri: string;
  /** The photo as a part of a multipart form. */
  file: Blob | { uri: string; type: string; name: string };
};

export type PhotoPicker = {
  /** Requests the camera permission when it is needed. Rejects when the photo cannot be read. */
  pickPhoto: (source: PhotoSource) => Promise<Photo | 'canceled' | 'denied'>;
  /** Deletes the app's copy of every picked photo. */
  deletePhotos: () => Promise<void>;
};
