import { findPhotoUri, getPhotoSubject, listOrderPhotos } from "../services/photos/readPhotos";
import { addGarmentPhoto, deleteGarmentPhoto, importPhoto } from "../services/photos/savePhotos";
import { useServiceMutation, useServiceQuery } from "./services";

export const usePhotoUri = (photoId) => useServiceQuery("photoUri", findPhotoUri, { photoId });

export const useOrderPhotos = (orderId) =>
  useServiceQuery("orderPhotos", listOrderPhotos, { orderId });

export const usePhotoSubject = (orderId, tagCode) =>
  useServiceQuery("photoSubject", getPhotoSubject, { orderId, tagCode });

export const useImportPhoto = () => useServiceMutation(importPhoto);

export const useAddGarmentPhoto = () => useServiceMutation(addGarmentPhoto);

export const useDeleteGarmentPhoto = () => useServiceMutation(deleteGarmentPhoto);
