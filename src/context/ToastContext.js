import { createContext, useContext } from "react";

export const ToastContext = createContext(null);

/** Returns `{ showToast(message), showErrorToast(error) }`. */
export const useToast = () => useContext(ToastContext);
