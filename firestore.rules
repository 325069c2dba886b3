rules_version = '2';

// What is not allowed here is denied. Sizes repeat packages/contracts/src/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function profilePath(uid) {
      return /databases/$(database)/documents/profiles/$(uid);
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A token outlives its deleted account, or its ended session, by up to an hour.
    function isMember() {
      return request.auth != null
        && request.auth.token.auth_time
          >= get(profilePath(request.auth.uid)).data.get('sessionsValidFrom', 0);
    }

    function isOwner(uid) {
      return isUser(uid) && isMember();
    }

    function isModerator() {
      return isMember() && get(profilePath(request.auth.uid)).data.role == 'moderator';
    }

    // What is being written. Reading a field that is missing denies the write.

    function incoming() {
      return request.resource.data;
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function keepsServerCreationTime() {
      return incoming().createdAt == (resource == null ? request.time : resource.data.createdAt);
    }

    function albumExists(albumId) {
      return exists(/databases/$(database)/documents/albums/$(albumId));
    }

    function logPath(uid, albumId) {
      return /databases/$(database)/documents/profiles/$(uid)/logs/$(albumId);
    }

    function reviewPath(uid, albumId) {
      return /databases/$(database)/documents/profiles/$(uid)/reviews/$(albumId);
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    function isFilledText(value, longest) {
      return isText(value, longest) && value.trim() != '';
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,299}');
    }

    function isUpToFourIds(ids) {
      let padded = ids.concat(['a', 'a', 'a', 'a']);
      return ids.size() <= 4
        && isId(padded[0]) && isId(padded[1]) && isId(padded[2]) && isId(padded[3]);
    }

    function isRating(value) {
      return value == null
        || (value is number && float(value) in [0.5, 1.0, 1.5, 2.0, 2.5, 3.0, 3.5, 4.0, 4.5, 5.0]);
    }

    function isLanguage(value) {
      return value.matches('[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}');
    }

    // The earliest time zone is 14 hours ahead of UTC.
    function isPastDay(day) {
      return day.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]))
          <= request.time + duration.value(14, 'h');
    }

    function isCurrency(value) {
      return value.matches('[A-Z]{3}');
    }

    function isPrice(value) {
      return value.matches('[0-9]{1,6}([.][0-9]{1,2})?') && float(value) <= 100000;
    }

    function isCondition(value) {
      return value in ['M', 'NM', 'VG+', 'VG', 'G', 'P'];
    }

    // Collections, the queue and the shelf: see docs/collections.md.

    function isStamp(field) {
      return incoming().editedAt.get(field, 0) is int;
    }

    function isListHead(mostEntries) {
      return incoming().revision is int
        && incoming().size is int
        && incoming().size >= 0
        && incoming().size <= mostEntries
        && isUpToFourIds(incoming().firstIds)
        && incoming().updatedAt == request.time;
    }

    function isEntry(fields) {
      return incoming().keys().hasOnly(
          fields.concat(['albumId', 'position', 'revision', 'addedAt', 'editedAt']))
        && isId(incoming().albumId)
        && incoming().position is int
        && incoming().revision is int
        && incoming().addedAt is int
        && incoming().editedAt.keys().hasOnly(fields.concat(['position', 'wanted']))
        && isStamp('position') && isStamp('wanted');
    }

    match /profiles/{uid} {
      // Someone who is not a member may still learn that they have no profile.
      allow read: if (isUser(uid) && resource == null) || isMember();
      allow update: if isOwner(uid)
        && changesOnly(
          ['displayName', 'bio', 'avatarKey', 'bannerKey', 'favouriteAlbumIds', 'language'])
        && isFilledText(incoming().displayName, 40)
        && isText(incoming().bio, 300)
        && isOwnPhoto('avatarKey') && isOwnPhoto('bannerKey')
        && isUpToFourIds(incoming().favouriteAlbumIds)
        && isLanguage(incoming().language);

      function isOwnPhoto(field) {
        let key = incoming()[field];
        return key == null
          || key == resource.data[field]
          || get(/databases/$(database)/documents/media/$(key)).data.ownerId == uid;
      }

      match /settings/preferences {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && incoming().keys().hasOnly(['currency', 'reviewFilter'])
          && isCurrency(incoming().currency)
          && isReviewFilter(incoming().reviewFilter);

        function isReviewFilter(filter) {
          return filter.keys().hasOnly(['rating', 'language', 'friendsOnly', 'sort'])
            && isRating(filter.rating)
            && (filter.language == null || isLanguage(filter.language))
            && filter.friendsOnly is bool
            && filter.sort in ['newest', 'mostLiked'];
        }
      }

      match /logs/{albumId} {
        allow create, update: if isOwner(uid)
          && incoming().keys().hasOnly(['userId', 'albumId', 'rating', 'listenedOn', 'createdAt'])
          && incoming().userId == uid
          && incoming().albumId == albumId
          && albumExists(albumId)
          && isRating(incoming().rating)
          && isPastDay(incoming().listenedOn)
          && keepsServerCreationTime()
          && (!existsAfter(reviewPath(uid, albumId))
            || getAfter(reviewPath(uid, albumId)).data.rating == incoming().rating);
        allow delete: if isOwner(uid) && !existsAfter(reviewPath(uid, albumId));
      }

      match /reviews/{albumId} {
        // Other members read reviews through the collection-group rule below.
        allow read: if isOwner(uid) || isModerator();
        allow create: if isOwner(uid)
          && incoming().keys().hasOnly(['userId', 'albumId', 'rating', 'body', 'language',
            'spoilerFree', 'likeCount', 'hidden', 'createdAt', 'updatedAt'])
          && incoming().userId == uid
          && incoming().albumId == albumId
          && incoming().likeCount == 0
          && incoming().hidden == false
          && keepsServerCreationTime()
          && isReview();
        allow update: if isOwner(uid)
          && changesOnly(['rating', 'body', 'language', 'spoilerFree', 'updatedAt'])
          && isReview();
        allow delete: if isOwner(uid);

        function isReview() {
          return isFilledText(incoming().body, 5000)
            && isLanguage(incoming().language)
            && incoming().spoilerFree is bool
            && incoming().updatedAt == request.time
            && incoming().rating == getAfter(logPath(uid, albumId)).data.rating;
        }

        match /translations/{language} {
          allow read, write: if false;
        }
      }

      match /likes/{likeId} {
        allow read, delete: if isOwner(uid);
        allow create: if isOwner(uid)
          && incoming().keys().hasOnly(['userId', 'authorId', 'albumId', 'createdAt'])
          && incoming().userId == uid
          && incoming().authorId != uid
          && likeId == incoming().authorId + '_' + incoming().albumId
          && keepsServerCreationTime()
          && exists(profilePath(incoming().authorId))
          && get(reviewPath(incoming().authorId, incoming().albumId)).data.hidden == false;
      }

      match /collections/{collectionId} {
        allow read: if isOwner(uid) || isShared(resource);
        allow create, update: if isOwner(uid)
          && incoming().keys().hasOnly(['userId', 'name', 'description', 'isPublic', 'isRanked',
            'addedAt', 'editedAt', 'revision', 'size', 'firstIds', 'updatedAt'])
          && incoming().userId == uid
          && isFilledText(incoming().name, 60)
          && isText(incoming().description, 1000)
          && incoming().isPublic is bool
          && incoming().isRanked is bool
          && incoming().addedAt is int
          && incoming().editedAt.keys().hasOnly(['name', 'description', 'isPublic', 'isRanked'])
          && isStamp('name') && isStamp('description') && isStamp('isPublic') && isStamp('isRanked')
          && isListHead(2000);
        allow delete: if isOwner(uid);

        function isShared(collection) {
          return isMember() && collection.data.isPublic == true && exists(profilePath(uid));
        }

        function collectionPath() {
          return /databases/$(database)/documents/profiles/$(uid)/collections/$(collectionId);
        }

        match /items/{albumId} {
          allow read: if isOwner(uid) || isShared(get(collectionPath()));
          allow create, update: if isOwner(uid)
            && existsAfter(collectionPath())
            && isEntry(['note'])
            && incoming().albumId == albumId
            && isText(incoming().get('note', ''), 500)
            && isStamp('note');
          allow delete: if isOwner(uid);
        }
      }

      match /lists/{name} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && name in ['queue', 'shelf']
          && incoming().keys().hasOnly(['revision', 'size', 'firstIds', 'updatedAt'])
          && isListHead(name == 'queue' ? 2000 : 5000);
      }

      match /queue/{albumId} {
        allow read, delete: if isOwner(uid);
        allow create, update: if isOwner(uid) && isEntry([]) && incoming().albumId == albumId;
      }

      match /shelf/{itemId} {
        allow read, delete: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isEntry(['format', 'condition', 'pressingNotes', 'purchasePrice', 'currency'])
          && incoming().format in ['vinyl', 'cd', 'cassette']
          && isCondition(incoming().condition)
          && isText(incoming().pressingNotes, 500)
          && (incoming().purchasePrice == null || isPrice(incoming().purchasePrice))
          && isCurrency(incoming().currency)
          && isStamp('format') && isStamp('condition') && isStamp('pressingNotes')
          && isStamp('purchasePrice') && isStamp('currency');
      }

      match /receipts/{deviceId} {
        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && incoming().keys().hasOnly(['at'])
          && incoming().at is int;
      }

      match /saleReports/{reportId} {
        allow read, delete: if isOwner(uid);
        allow create: if isOwner(uid)
          && incoming().keys().hasOnly(
            ['reporterId', 'albumId', 'condition', 'price', 'currency', 'soldOn'])
          && incoming().reporterId == uid
          && albumExists(incoming().albumId)
          && reportId.matches(incoming().albumId + '_[1-5]')
          && isCondition(incoming().condition)
          && isPrice(incoming().price)
          && float(incoming().price) > 0
          && isCurrency(incoming().currency)
          && isPastDay(incoming().soldOn);
      }

      match /following/{followeeId} {
        allow create: if isOwner(uid)
          && incoming().keys().hasOnly(['followerId', 'followeeId', 'createdAt'])
          && incoming().followerId == uid
          && incoming().followeeId == followeeId
          && followeeId != uid
          && exists(profilePath(followeeId))
          && keepsServerCreationTime();
        allow delete: if isOwner(uid);
      }

      match /followedArtists/{artistId} {
        allow read: if isMember();
        allow create: if isOwner(uid)
          && incoming().keys().hasOnly(['userId', 'artistId', 'createdAt'])
          && incoming().userId == uid
          && incoming().artistId == artistId
          && exists(/databases/$(database)/documents/artists/$(artistId))
          && keepsServerCreationTime();
        allow delete: if isOwner(uid);
      }

      match /allowances/{action} {
        allow read, write: if false;
      }
    }

    // These also serve queries across all profiles.

    match /{owner=**}/logs/{albumId} {
      allow read: if isMember();
    }

    match /{owner=**}/reviews/{albumId} {
      allow read: if isMember() && resource.data.hidden == false;
    }

    match /{owner=**}/following/{followeeId} {
      allow read: if isMember();
    }

    // Written only by the server

    match /albums/{albumId} {
      allow read: if isMember();
    }

    match /tracklists/{albumId} {
      allow read: if isMember();
    }

    match /artists/{artistId} {
      allow read: if isMember();
    }

    match /exchangeRates/{name} {
      allow read: if isMember();
    }

    match /handles/{handle} {
      allow get: if request.auth != null;
    }

    match /reports/{reportId} {
      allow read: if isModerator();
    }

    match /deletions/{uid} {
      allow get: if isUser(uid);
    }

    // The server's alone. They are named because the account deletion test takes its list of
    // paths from this file.

    match /barcodes/{barcode} {
      allow read, write: if false;
    }

    match /searchIndex/{entryId} {
      allow read, write: if false;
    }

    match /media/{key} {
      allow read, write: if false;
    }

    match /signInCodes/{codeHash} {
      allow read, write: if false;
    }
  }
}
