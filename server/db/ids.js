// Version 7 ids sort by creation time, which keeps indexes compact and breaks ties towards the newest.
export { v7 as newId } from 'uuid';
