rules_version = '2';

// The app uses callables only, and the Admin SDK bypasses these rules.
// Every path without a match below is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function hasDeletionMarker(userId) {
      let markerId = hashing.sha256(userId).toHexString().lower();
      return exists(/databases/$(database)/documents/accountDeletions/$(markerId));
    }

    function isValidSettings(data) {
      let keys = ['schemaVersion', 'heightUnit', 'speedUnit', 'tempUnit', 'lastWaveSeconds',
                  'healthSync', 'updatedAt'];
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys)
        && data.schemaVersion == 1
        && data.heightUnit in ['m', 'ft']
        && data.speedUnit in ['kmh', 'kn']
        && data.tempUnit in ['c', 'f']
        && data.lastWaveSeconds in [3, 5, 10, 15]
        && data.healthSync is bool
        && data.updatedAt is int
        && data.updatedAt >= 0
        && data.updatedAt <= request.time.toMillis() + 60000;
    }

    match /spots/{spotId} {
      allow read: if true;
    }

    // plan, planExpiresAt, consent and the favourite limit are written by the server only.
    match /users/{userId} {
      allow get: if isOwner(userId);

      match /favourites/{documentId} {
        allow read: if isOwner(userId);
      }

      match /settings/preferences {
        allow get, delete: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isValidSettings(request.resource.data)
          && !hasDeletionMarker(userId);
      }
    }
  }
}
