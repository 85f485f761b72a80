rules_version = '2';

// Only the Cloud Functions write, through the Admin SDK, which bypasses these rules.
// Any access that is not allowed below is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /usage/{uid} {
      allow get: if isOwner(uid);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
