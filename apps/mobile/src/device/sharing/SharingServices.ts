export type UploadRequest = {
  fileUri: string;
  /** The file is the body of a PUT to this URL, as `video/mp4`. */
  uploadUrl: string;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
};

/** `interrupted` covers a lost connection and an aborted `signal`. */
export type UploadResult = { status: 'responded'; statusCode: number; body: string } | { status: 'interrupted' };

export type SharingServices = {
  /** Uploads from disk, and continues while the app is in the background. */
  uploader: { uploadFile: (request: UploadRequest) => Promise<UploadResult> };
  photoLibrary: {
    /** Needs the `photoLibrary` permission. */
    saveVideo: (videoUri: string) => Promise<void>;
    /** Needs no permission. Resolves to the URI of a temporary copy, or to null on Cancel. */
    pickVideo: () => Promise<string | null>;
  };
  shareSheet: { shareFile: (fileUri: string) => Promise<void>; shareText: (text: string) => Promise<void> };
  clipboard: { copyText: (text: string) => Promise<void> };
};
