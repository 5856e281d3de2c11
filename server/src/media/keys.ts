export type MediaPlace = { org_id: string; submission_id: string; id: string };

export function objectKey({ org_id, submission_id, id }: MediaPlace): string {
  return `org/${org_id}/sub/${submission_id}/${id}`;
}

export function thumbnailKey(media: MediaPlace): string {
  return `${objectKey(media)}.thumbnail`;
}

export function partsFolder(media: MediaPlace): string {
  return `${objectKey(media)}.parts`;
}
