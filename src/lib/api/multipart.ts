const UPLOAD_TIMEOUT_MS = 90_000;

/** The generated serializer would turn React Native's file descriptors into JSON text. */
function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, fieldValue] of Object.entries(body as object)) {
    for (const value of [fieldValue].flat()) {
      if (value !== null && value !== undefined) formData.append(name, value);
    }
  }
  return formData;
}

/** Spread into every multipart request. */
export const multipartOptions = {
  bodySerializer: serializeMultipartBody,
  timeout: UPLOAD_TIMEOUT_MS,
};
