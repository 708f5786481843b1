// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/api/v1/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Sign In Providers */
        get: operations["get_sign_in_providers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Sign In Email */
        post: operations["send_sign_in_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/email/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Code */
        post: operations["sign_in_with_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/email/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Link */
        post: operations["sign_in_with_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Apple */
        post: operations["sign_in_with_apple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Google */
        post: operations["sign_in_with_google"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Session */
        post: operations["refresh_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /** Delete Account */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["update_account"];
        trace?: never;
    };
    "/api/v1/boards/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Board */
        post: operations["import_board"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Board */
        get: operations["export_board"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Boards
         * @description First accepts the invitations sent to the caller's address since they signed in.
         */
        get: operations["list_boards"];
        put?: never;
        /**
         * Create Board
         * @description Idempotent on `id`. The id of a deleted board answers `not_found`.
         */
        post: operations["create_board"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Board */
        delete: operations["delete_board"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Duplicate Board */
        post: operations["duplicate_board"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Changes */
        get: operations["get_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/operations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Post Operations */
        post: operations["post_operations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/assistant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Assistant Info */
        get: operations["get_assistant_info"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/interview/questions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Generate Questions
         * @description Uses no quota, but needs a draft left.
         */
        post: operations["generate_questions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/draft/build": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Build Draft
         * @description Closing the connection before the model replies cancels the draft and uses no quota.
         */
        post: operations["build_draft"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/suggest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Generate Suggestion */
        post: operations["generate_suggestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/chat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Chat Messages
         * @description Returns the caller's own thread.
         */
        get: operations["list_chat_messages"];
        put?: never;
        /** Ask Question */
        post: operations["ask_question"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Plan */
        get: operations["get_plan"];
        put?: never;
        /** Generate Plan */
        post: operations["generate_plan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/billing/receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit Receipt */
        post: operations["submit_receipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/perspectives": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Perspectives */
        get: operations["list_perspectives"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/perspectives/{perspectiveId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save Perspective
         * @description Creates or replaces a custom perspective. The client generates the id.
         */
        put: operations["save_perspective"];
        post?: never;
        /**
         * Delete Perspective
         * @description Past suggestions keep the perspective's name.
         */
        delete: operations["delete_perspective"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/reminders/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Schedule Reminders
         * @description Records a visit. The device replaces all of its scheduled reminders with the result.
         */
        post: operations["schedule_reminders"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Report */
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Photos
         * @description The newest photos on the caller's boards, whose thumbnails the app keeps for offline use.
         */
        get: operations["list_photos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/photos/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Photo */
        get: operations["get_photo"];
        /** Upload Photo */
        put: operations["upload_photo"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/photos/{key}/copy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Copy Photo
         * @description Like an upload, with the content of a photo that the caller can see on any board.
         */
        post: operations["copy_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/sharing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Sharing */
        get: operations["get_sharing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/sharing/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Update Link
         * @description Turning the link off rotates its token and removes the members who came by it.
         */
        put: operations["update_link"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/sharing/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Invitation */
        post: operations["create_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/boards/{boardId}/sharing/invitations/{invitationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Invitation */
        delete: operations["delete_invitation"];
        options?: never;
        head?: never;
        /** Update Invitation */
        patch: operations["update_invitation"];
        trace?: never;
    };
    "/api/v1/boards/{boardId}/sharing/members/{memberId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Member */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        /** Update Member */
        patch: operations["update_member"];
        trace?: never;
    };
    "/api/v1/boards/{boardId}/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Leave Board */
        post: operations["leave_board"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join With Token */
        post: operations["join_with_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Liveness */
        get: operations["get_liveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Readiness */
        get: operations["get_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccessChangedEvent */
        AccessChangedEvent: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            /** @description Null when access has ended or the board is deleted. */
            role: components["schemas"]["Role"] | null;
        };
        /** Account */
        Account: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Email
             * @description Null when Apple or Google gave no trusted address.
             */
            email: string | null;
            /**
             * Displayname
             * @description Empty until the user has chosen one.
             */
            displayName: string;
            /** @description `free` once `planExpiresAt` has passed. */
            plan: components["schemas"]["Plan"];
            /** Planexpiresat */
            planExpiresAt: string | null;
            quota: components["schemas"]["Quota"];
            /** Reminderson */
            remindersOn: boolean;
            /** Remindereverydays */
            reminderEveryDays: number;
        };
        /** Allowance */
        Allowance: {
            /** Remaining */
            remaining: number;
            /** Limit */
            limit: number;
        };
        /** AppleSignInRequest */
        AppleSignInRequest: {
            /** Idtoken */
            idToken: string;
            /**
             * Nonce
             * @description The raw value; the ID token holds its SHA-256 in hex.
             */
            nonce: string;
            /** Authorizationcode */
            authorizationCode: string;
            /**
             * Displayname
             * @description Apple gives it to the app once.
             */
            displayName?: string | null;
        };
        /**
         * AssignableRole
         * @enum {string}
         */
        AssignableRole: "editor" | "viewer";
        /** AssistantInfo */
        AssistantInfo: {
            /**
             * Disclosure
             * @description Tells users what produces the replies.
             */
            disclosure: string;
        };
        /** AssistantRequest */
        AssistantRequest: {
            /**
             * Requestid
             * Format: uuid
             * @description A retry with the same id gets the first result and uses no more quota.
             */
            requestId?: string;
        };
        /** Board */
        Board: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Title */
            title: string;
            /** Gravityon */
            gravityOn: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** BoardFields */
        BoardFields: {
            /** Title */
            title?: string;
            /** Gravityon */
            gravityOn?: boolean;
        };
        /** BoardList */
        BoardList: {
            /**
             * Epoch
             * Format: uuid
             */
            epoch: string;
            /**
             * Boards
             * @description The most recently updated first.
             */
            boards: components["schemas"]["BoardSummary"][];
        };
        /** BoardSummary */
        BoardSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            role: components["schemas"]["Role"];
            /** Revision */
            revision: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Updatedby */
            updatedBy: string | null;
            /** Members */
            members: components["schemas"]["Member"][];
            miniature: components["schemas"]["Miniature"];
        };
        /**
         * BoardUpdateOperation
         * @description `recordId` is the board's id.
         */
        BoardUpdateOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "board:update";
            fields: components["schemas"]["BoardFields"];
            previousFields?: components["schemas"]["BoardFields"];
        };
        /** Body_import_board */
        Body_import_board: {
            /** File */
            file: string;
        };
        /** Body_upload_photo */
        Body_upload_photo: {
            /** File */
            file: string;
        };
        /** BuiltInPerspective */
        BuiltInPerspective: {
            id: components["schemas"]["BuiltInPerspectiveId"];
            /** Name */
            name: string;
            /** Instruction */
            instruction: string;
        };
        /**
         * BuiltInPerspectiveId
         * @enum {string}
         */
        BuiltInPerspectiveId: "00000000-0000-4000-8000-000000000001" | "00000000-0000-4000-8000-000000000002" | "00000000-0000-4000-8000-000000000003" | "00000000-0000-4000-8000-000000000004";
        /** Card */
        Card: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            kind: components["schemas"]["CardKind"];
            /** Title */
            title: string;
            /** Notes */
            notes: string;
            /**
             * Categoryid
             * @description A deleted category counts as none.
             */
            categoryId: string | null;
            /** Tags */
            tags: string[];
            status: components["schemas"]["CardStatus"];
            /** X */
            x: number;
            /** Y */
            y: number;
            /** W */
            w: number;
            /** H */
            h: number;
            /** Photokey */
            photoKey: string | null;
            shapeType: components["schemas"]["ShapeType"] | null;
            /** Ispinned */
            isPinned: boolean;
            /** Createdby */
            createdBy: string | null;
            /** Updatedby */
            updatedBy: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * CardDeleteOperation
         * @description With `isUndo`, it is skipped when the card no longer matches `previousFields`.
         */
        CardDeleteOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "card:delete";
            previousFields?: components["schemas"]["CardFields"];
        };
        /**
         * CardFields
         * @description A new card needs `kind`, `x` and `y`.
         */
        CardFields: {
            kind?: components["schemas"]["CardKind"];
            /** Title */
            title?: string;
            /** Notes */
            notes?: string;
            /** Categoryid */
            categoryId?: string | null;
            /** Tags */
            tags?: string[];
            status?: components["schemas"]["CardStatus"];
            /** X */
            x?: number;
            /** Y */
            y?: number;
            /** W */
            w?: number;
            /** H */
            h?: number;
            /** Photokey */
            photoKey?: string | null;
            shapeType?: components["schemas"]["ShapeType"] | null;
            /** Ispinned */
            isPinned?: boolean;
        };
        /**
         * CardKind
         * @enum {string}
         */
        CardKind: "idea" | "sticky" | "checklist" | "photo" | "shape" | "cluster";
        /**
         * CardStatus
         * @enum {string}
         */
        CardStatus: "open" | "exploring" | "decided" | "dropped";
        /** CardUpsertOperation */
        CardUpsertOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "card:upsert";
            fields: components["schemas"]["CardFields"];
            previousFields?: components["schemas"]["CardFields"];
        };
        /** Category */
        Category: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /** Name */
            name: string;
            /** Color */
            color: string;
            /** Order */
            order: number;
        };
        /**
         * CategoryFields
         * @description A new category needs `name` and `color`.
         */
        CategoryFields: {
            /** Name */
            name?: string;
            /** Color */
            color?: string;
            /** Order */
            order?: number;
        };
        /** CategoryUpsertOperation */
        CategoryUpsertOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "category:upsert";
            fields: components["schemas"]["CategoryFields"];
            previousFields?: components["schemas"]["CategoryFields"];
        };
        /**
         * ChangeSet
         * @description Every record whose revision is above `fromRevision`, tombstones included.
         */
        ChangeSet: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            /**
             * Epoch
             * Format: uuid
             */
            epoch: string;
            /** Fromrevision */
            fromRevision: number;
            /** Revision */
            revision: number;
            /** @description Null when unchanged. */
            board: components["schemas"]["Board"] | null;
            /**
             * Members
             * @description The complete list, or null when unchanged.
             */
            members: components["schemas"]["Member"][] | null;
            /** Categories */
            categories: components["schemas"]["Category"][];
            /** Cards */
            cards: components["schemas"]["Card"][];
            /** Checklistitems */
            checklistItems: components["schemas"]["ChecklistItem"][];
            /** Connections */
            connections: components["schemas"]["Connection"][];
            /** Strokes */
            strokes: components["schemas"]["Stroke"][];
            /** Suggestions */
            suggestions: components["schemas"]["Suggestion"][];
            /** Decisions */
            decisions: components["schemas"]["Decision"][];
            /** Comments */
            comments: components["schemas"]["Comment"][];
            /** Reactions */
            reactions: components["schemas"]["Reaction"][];
            /** Conflictingvalues */
            conflictingValues: components["schemas"]["ConflictingValue"][];
        };
        /** ChatMessage */
        ChatMessage: {
            /** Readcardcount */
            readCardCount: number;
            /**
             * Unreadcardcount
             * @description Cards that did not fit the context budget.
             */
            unreadCardCount: number;
            /**
             * Hasimages
             * @description The board has photos or strokes, which are not read.
             */
            hasImages: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Sequencenumber */
            sequenceNumber: number;
            role: components["schemas"]["ChatRole"];
            /** Text */
            text: string;
            /**
             * Citedcardids
             * @description Empty means "not on your board".
             */
            citedCardIds: string[];
            /** Gaps */
            gaps: string[];
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** ChatPage */
        ChatPage: {
            /**
             * Messages
             * @description Newest first.
             */
            messages: components["schemas"]["ChatMessage"][];
            /**
             * Nextcursor
             * @description Pass as `before` to get older messages.
             */
            nextCursor: number | null;
        };
        /** ChatRequest */
        ChatRequest: {
            /**
             * Requestid
             * Format: uuid
             * @description A retry with the same id gets the first result and uses no more quota.
             */
            requestId?: string;
            /** Question */
            question: string;
        };
        /**
         * ChatRole
         * @enum {string}
         */
        ChatRole: "user" | "assistant";
        /** ChecklistItem */
        ChecklistItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Cardid
             * Format: uuid
             */
            cardId: string;
            /** Text */
            text: string;
            /** Done */
            done: boolean;
            /** Order */
            order: number;
            /** Updatedby */
            updatedBy: string | null;
        };
        /**
         * ChecklistItemFields
         * @description A new item needs `cardId`, which never changes.
         */
        ChecklistItemFields: {
            /**
             * Cardid
             * Format: uuid
             */
            cardId?: string;
            /** Text */
            text?: string;
            /** Done */
            done?: boolean;
            /** Order */
            order?: number;
        };
        /** ChecklistItemUpsertOperation */
        ChecklistItemUpsertOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "checklistItem:upsert";
            fields: components["schemas"]["ChecklistItemFields"];
            previousFields?: components["schemas"]["ChecklistItemFields"];
        };
        /** CodeSignInRequest */
        CodeSignInRequest: {
            /** Email */
            email: string;
            /** Code */
            code: string;
        };
        /** Comment */
        Comment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Cardid
             * Format: uuid
             */
            cardId: string;
            /** Userid */
            userId: string | null;
            /**
             * Text
             * @description Empty while the comment is deleted.
             */
            text: string;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** CommentAddOperation */
        CommentAddOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "comment:add";
            fields: components["schemas"]["CommentFields"];
        };
        /** CommentFields */
        CommentFields: {
            /**
             * Cardid
             * Format: uuid
             */
            cardId: string;
            /** Text */
            text: string;
        };
        /** ConflictingValue */
        ConflictingValue: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Cardid
             * Format: uuid
             */
            cardId: string;
            /**
             * Field
             * @enum {string}
             */
            field: "title" | "notes";
            /** Value */
            value: string;
            /** Userid */
            userId: string | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** Connection */
        Connection: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Fromcardid
             * Format: uuid
             */
            fromCardId: string;
            /**
             * Tocardid
             * Format: uuid
             */
            toCardId: string;
            /** Label */
            label: string | null;
            /** Updatedby */
            updatedBy: string | null;
        };
        /**
         * ConnectionFields
         * @description A new connection needs both endpoints, which never change.
         */
        ConnectionFields: {
            /**
             * Fromcardid
             * Format: uuid
             */
            fromCardId?: string;
            /**
             * Tocardid
             * Format: uuid
             */
            toCardId?: string;
            /** Label */
            label?: string | null;
        };
        /**
         * ConnectionUpsertOperation
         * @description `recordId` is uuid5(fromCardId, toCardId). Sending both endpoints revives a deleted one.
         */
        ConnectionUpsertOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "connection:upsert";
            fields: components["schemas"]["ConnectionFields"];
            previousFields?: components["schemas"]["ConnectionFields"];
        };
        /** CreateBoardRequest */
        CreateBoardRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
        };
        /** CursorEvent */
        CursorEvent: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            pointer: components["schemas"]["Point"] | null;
            /** Draggedcards */
            draggedCards?: components["schemas"]["DraggedCard"][];
            /** @default null */
            stroke?: components["schemas"]["StrokeProgress"] | null;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /** CursorRequest */
        CursorRequest: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            pointer: components["schemas"]["Point"] | null;
            /** Draggedcards */
            draggedCards?: components["schemas"]["DraggedCard"][];
            /** @default null */
            stroke?: components["schemas"]["StrokeProgress"] | null;
        };
        /** CustomPerspective */
        CustomPerspective: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Instruction */
            instruction: string;
        };
        /** Decision */
        Decision: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Cardid
             * @description The anchor, for a dismissed suggestion.
             */
            cardId: string | null;
            /** Suggestionid */
            suggestionId: string | null;
            /** Perspectivename */
            perspectiveName: string | null;
            action: components["schemas"]["DecisionAction"];
            /** Summary */
            summary: string;
            /** Byuserid */
            byUserId: string | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /**
         * DecisionAction
         * @enum {string}
         */
        DecisionAction: "accepted" | "explored" | "dropped";
        /** DeleteOperation */
        DeleteOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "category:delete" | "checklistItem:delete" | "comment:delete" | "conflictingValue:delete" | "connection:delete" | "stroke:delete";
        };
        /** DraftAnswer */
        DraftAnswer: {
            /** Question */
            question: string;
            /**
             * Answer
             * @description Empty when the question was skipped.
             */
            answer: string;
        };
        /** DraftRequest */
        DraftRequest: {
            /**
             * Requestid
             * Format: uuid
             * @description A retry with the same id gets the first result and uses no more quota.
             */
            requestId?: string;
            /** Sentence */
            sentence: string;
            /** Answers */
            answers: components["schemas"]["DraftAnswer"][];
            /**
             * Islandscape
             * @description Lays the board out for a wide screen.
             * @default false
             */
            isLandscape?: boolean;
        };
        /** DraftResponse */
        DraftResponse: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
        };
        /** DraggedCard */
        DraggedCard: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /** DuplicateBoardRequest */
        DuplicateBoardRequest: {
            /**
             * Id
             * Format: uuid
             * @description The copy's id; a retry is idempotent.
             */
            id?: string;
            /**
             * Title
             * @description Defaults to the original's title.
             */
            title?: string | null;
        };
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "invalid_credentials" | "invalid_image" | "import_refused" | "unauthorized" | "paywall" | "forbidden" | "not_found" | "method_not_allowed" | "conflict" | "limit_exceeded" | "already_decided" | "payload_too_large" | "invalid_receipt" | "receipt_in_use" | "no_content" | "assistant_refused" | "assistant_failed" | "assistant_timeout" | "rate_limited" | "internal_error" | "unavailable";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /**
             * Retryat
             * @description Set for `rate_limited`.
             */
            retryAt?: string | null;
        };
        /** GoogleSignInRequest */
        GoogleSignInRequest: {
            /** Idtoken */
            idToken: string;
            /** Nonce */
            nonce?: string | null;
        };
        /** HealthResponse */
        HealthResponse: {
            /** Status */
            status: string;
        };
        /** ImportResult */
        ImportResult: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            /** Warnings */
            warnings: string[];
        };
        /**
         * InvalidOperation
         * @description What remains of an operation that failed validation, so that it is refused on its own.
         */
        InvalidOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** InvitationRequest */
        InvitationRequest: {
            role: components["schemas"]["AssignableRole"];
            /** Email */
            email: string;
        };
        /** JoinRequest */
        JoinRequest: {
            /**
             * Token
             * @description Of a link or an invitation.
             */
            token: string;
        };
        /** JoinResponse */
        JoinResponse: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            role: components["schemas"]["Role"];
            /**
             * Epoch
             * Format: uuid
             */
            epoch: string;
            /** Revision */
            revision: number;
        };
        /** JoinResult */
        JoinResult: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
        };
        /**
         * LinkAccess
         * @enum {string}
         */
        LinkAccess: "off" | "view" | "edit";
        /** LinkAccessRequest */
        LinkAccessRequest: {
            linkAccess: components["schemas"]["LinkAccess"];
        };
        /** LinkSignInRequest */
        LinkSignInRequest: {
            /** Token */
            token: string;
        };
        /** Member */
        Member: {
            /**
             * Id
             * Format: uuid
             * @description The user's id.
             */
            id: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
        };
        /**
         * Miniature
         * @description A bounded sample of a board's content.
         */
        Miniature: {
            /** Cards */
            cards: components["schemas"]["MiniatureCard"][];
            /** Connections */
            connections: components["schemas"]["MiniatureConnection"][];
            /** Strokes */
            strokes: components["schemas"]["MiniatureStroke"][];
        };
        /** MiniatureCard */
        MiniatureCard: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["CardKind"];
            /** X */
            x: number;
            /** Y */
            y: number;
            /** W */
            w: number;
            /** H */
            h: number;
            /**
             * Color
             * @description The colour of the card's category.
             */
            color: string | null;
        };
        /** MiniatureConnection */
        MiniatureConnection: {
            /**
             * Fromcardid
             * Format: uuid
             */
            fromCardId: string;
            /**
             * Tocardid
             * Format: uuid
             */
            toCardId: string;
        };
        /** MiniatureStroke */
        MiniatureStroke: {
            /**
             * Points
             * @description A few [x, y] pairs.
             */
            points: number[][];
            /** Color */
            color: string;
        };
        /** OperationResult */
        OperationResult: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            errorCode: components["schemas"]["ErrorCode"] | null;
        };
        /** OperationsRequest */
        OperationsRequest: {
            /** Sincerevision */
            sinceRevision: number;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /** Operations */
            operations: (components["schemas"]["BoardUpdateOperation"] | components["schemas"]["CardUpsertOperation"] | components["schemas"]["CardDeleteOperation"] | components["schemas"]["CategoryUpsertOperation"] | components["schemas"]["ChecklistItemUpsertOperation"] | components["schemas"]["ConnectionUpsertOperation"] | components["schemas"]["StrokeAppendOperation"] | components["schemas"]["CommentAddOperation"] | components["schemas"]["ReactionSetOperation"] | components["schemas"]["SuggestionAcceptOperation"] | components["schemas"]["SuggestionDismissOperation"] | components["schemas"]["DeleteOperation"] | components["schemas"]["RestoreOperation"])[];
        };
        /** OperationsResponse */
        OperationsResponse: {
            /** Results */
            results: components["schemas"]["OperationResult"][];
            changes: components["schemas"]["ChangeSet"];
        };
        /** PendingInvitation */
        PendingInvitation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            role: components["schemas"]["AssignableRole"];
        };
        /** PerspectiveList */
        PerspectiveList: {
            /** Builtin */
            builtIn: components["schemas"]["BuiltInPerspective"][];
            /**
             * Custom
             * @description The caller's own, oldest first.
             */
            custom: components["schemas"]["CustomPerspective"][];
        };
        /** PerspectiveRequest */
        PerspectiveRequest: {
            /** Name */
            name: string;
            /** Instruction */
            instruction: string;
        };
        /** PhotoList */
        PhotoList: {
            /** Photos */
            photos: components["schemas"]["PhotoReference"][];
        };
        /** PhotoReference */
        PhotoReference: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            /** Key */
            key: string;
        };
        /**
         * PhotoVariant
         * @enum {string}
         */
        PhotoVariant: "full" | "thumbnail";
        /**
         * Plan
         * @enum {string}
         */
        Plan: "free" | "paid";
        /** PlanDraft */
        PlanDraft: {
            /** Readcardcount */
            readCardCount: number;
            /**
             * Unreadcardcount
             * @description Cards that did not fit the context budget.
             */
            unreadCardCount: number;
            /**
             * Hasimages
             * @description The board has photos or strokes, which are not read.
             */
            hasImages: boolean;
            /** Title */
            title: string;
            /** Sections */
            sections: components["schemas"]["PlanSection"][];
            /** Gaps */
            gaps: string[];
            /**
             * Text
             * @description The whole plan as plain text, ending in "Open gaps".
             */
            text: string;
            /**
             * Boardrevision
             * @description The plan is outdated once the board is past it.
             */
            boardRevision: number;
            /**
             * Generatedat
             * Format: date-time
             */
            generatedAt: string;
        };
        /** PlanResponse */
        PlanResponse: {
            plan: components["schemas"]["PlanDraft"] | null;
        };
        /** PlanSection */
        PlanSection: {
            /** Heading */
            heading: string;
            /** Text */
            text: string;
        };
        /** Point */
        Point: {
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /** PresenceLeaveEvent */
        PresenceLeaveEvent: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /** QuestionsRequest */
        QuestionsRequest: {
            /**
             * Requestid
             * Format: uuid
             * @description A retry with the same id gets the first result and uses no more quota.
             */
            requestId?: string;
            /** Sentence */
            sentence: string;
        };
        /** QuestionsResponse */
        QuestionsResponse: {
            /** Questions */
            questions: string[];
        };
        /**
         * Quota
         * @description The free quota. It does not apply while the plan is `paid`.
         */
        Quota: {
            drafts: components["schemas"]["Allowance"];
            suggestions: components["schemas"]["Allowance"];
            questions: components["schemas"]["Allowance"];
        };
        /** Reaction */
        Reaction: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Cardid
             * Format: uuid
             */
            cardId: string;
            /** Userid */
            userId: string | null;
            /** Emoji */
            emoji: string;
        };
        /** ReactionFields */
        ReactionFields: {
            /**
             * Cardid
             * Format: uuid
             */
            cardId: string;
            /** Emoji */
            emoji: string;
            /** Isactive */
            isActive: boolean;
        };
        /**
         * ReactionSetOperation
         * @description `recordId` is uuid5(cardId, "userId:emoji").
         */
        ReactionSetOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "reaction:set";
            fields: components["schemas"]["ReactionFields"];
        };
        /** ReceiptRequest */
        ReceiptRequest: {
            /** Receipt */
            receipt: string;
        };
        /** Reminder */
        Reminder: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Title */
            title: string;
            /** Text */
            text: string;
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            /**
             * Cardid
             * Format: uuid
             */
            cardId: string;
        };
        /** ReminderSchedule */
        ReminderSchedule: {
            /** Reminders */
            reminders: components["schemas"]["Reminder"][];
        };
        /** ReminderScheduleRequest */
        ReminderScheduleRequest: {
            /**
             * Cannotify
             * @description Whether this device may show notifications.
             */
            canNotify: boolean;
        };
        /** ReportRequest */
        ReportRequest: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
            targetType: components["schemas"]["ReportTargetType"];
            /**
             * Targetid
             * Format: uuid
             * @description For a board, the same as `boardId`.
             */
            targetId: string;
            /** Reason */
            reason: string;
        };
        /**
         * ReportTargetType
         * @enum {string}
         */
        ReportTargetType: "board" | "comment" | "answer" | "suggestion";
        /** RestoreOperation */
        RestoreOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "card:restore" | "category:restore" | "checklistItem:restore" | "comment:restore" | "connection:restore" | "stroke:restore";
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "owner" | "editor" | "viewer";
        /** RoleRequest */
        RoleRequest: {
            role: components["schemas"]["AssignableRole"];
        };
        /**
         * RoomRequest
         * @description The payload of `join` and `leave`. A socket is in one room, so a join replaces the last.
         */
        RoomRequest: {
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
        };
        /** SessionToken */
        SessionToken: {
            /** Token */
            token: string;
        };
        /**
         * ShapeType
         * @enum {string}
         */
        ShapeType: "rect" | "ellipse" | "arrow" | "arrowDown" | "arrowLeft" | "arrowUp";
        /**
         * Sharing
         * @description For the owner alone: it holds the link and the members' addresses.
         */
        Sharing: {
            linkAccess: components["schemas"]["LinkAccess"];
            /**
             * Linkurl
             * @description Null while the link is off.
             */
            linkUrl: string | null;
            /** Members */
            members: components["schemas"]["SharingMember"][];
            /** Invitations */
            invitations: components["schemas"]["PendingInvitation"][];
        };
        /** SharingMember */
        SharingMember: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /** Email */
            email: string | null;
            role: components["schemas"]["Role"];
            /**
             * Isfromlink
             * @description The role follows the link, and ends with it.
             */
            isFromLink: boolean;
        };
        /** SignInEmailRequest */
        SignInEmailRequest: {
            /** Email */
            email: string;
        };
        /** SignInProviders */
        SignInProviders: {
            /** Isappleenabled */
            isAppleEnabled: boolean;
            /** Googleclientid */
            googleClientId: string | null;
        };
        /** SignInResult */
        SignInResult: {
            /** Token */
            token: string;
            account: components["schemas"]["Account"];
        };
        /** SocketAuth */
        SocketAuth: {
            /** Token */
            token: string;
        };
        /**
         * SocketOperationsRequest
         * @description The payload of an event that is named after an operation type.
         */
        SocketOperationsRequest: {
            /** Sincerevision */
            sinceRevision: number;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /** Operations */
            operations: (components["schemas"]["BoardUpdateOperation"] | components["schemas"]["CardUpsertOperation"] | components["schemas"]["CardDeleteOperation"] | components["schemas"]["CategoryUpsertOperation"] | components["schemas"]["ChecklistItemUpsertOperation"] | components["schemas"]["ConnectionUpsertOperation"] | components["schemas"]["StrokeAppendOperation"] | components["schemas"]["CommentAddOperation"] | components["schemas"]["ReactionSetOperation"] | components["schemas"]["SuggestionAcceptOperation"] | components["schemas"]["SuggestionDismissOperation"] | components["schemas"]["DeleteOperation"] | components["schemas"]["RestoreOperation"])[];
            /**
             * Boardid
             * Format: uuid
             */
            boardId: string;
        };
        /** Stroke */
        Stroke: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /** Points */
            points: components["schemas"]["StrokePoint"][];
            /** Color */
            color: string;
            /** Width */
            width: number;
            /** Createdby */
            createdBy: string | null;
        };
        /** StrokeAppendOperation */
        StrokeAppendOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "stroke:append";
            fields: components["schemas"]["StrokeFields"];
        };
        /** StrokeFields */
        StrokeFields: {
            /** Points */
            points: components["schemas"]["StrokePoint"][];
            /**
             * Color
             * @description `ink` follows the theme.
             */
            color: string;
            /** Width */
            width: number;
        };
        /** StrokePoint */
        StrokePoint: {
            /** X */
            x: number;
            /** Y */
            y: number;
            /** Pressure */
            pressure: number;
        };
        /**
         * StrokeProgress
         * @description The points added to a stroke in progress since the previous message.
         */
        StrokeProgress: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Color
             * @description `ink` follows the theme.
             */
            color: string;
            /** Width */
            width: number;
            /** Startindex */
            startIndex: number;
            /** Points */
            points: components["schemas"]["StrokePoint"][];
        };
        /** SuggestRequest */
        SuggestRequest: {
            /**
             * Requestid
             * Format: uuid
             * @description A retry with the same id gets the first result and uses no more quota.
             */
            requestId?: string;
            /**
             * Cardid
             * Format: uuid
             */
            cardId: string;
            /**
             * Perspectiveid
             * Format: uuid
             */
            perspectiveId: string;
        };
        /** SuggestResponse */
        SuggestResponse: {
            /**
             * Suggestionid
             * Format: uuid
             */
            suggestionId: string;
            /** @description Null for a retry that was already applied. */
            changes: components["schemas"]["ChangeSet"] | null;
        };
        /** Suggestion */
        Suggestion: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Anchorcardid
             * Format: uuid
             */
            anchorCardId: string;
            /**
             * Perspectiveid
             * Format: uuid
             */
            perspectiveId: string;
            /** Perspectivename */
            perspectiveName: string;
            /** Title */
            title: string;
            /** Notes */
            notes: string;
            state: components["schemas"]["SuggestionState"];
            /** Offsetx */
            offsetX: number;
            /** Offsety */
            offsetY: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * SuggestionAcceptOperation
         * @description The new card takes the suggestion's id, and `fields` is its top-left corner.
         */
        SuggestionAcceptOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "suggestion:accept";
            fields: components["schemas"]["Point"];
        };
        /** SuggestionDismissOperation */
        SuggestionDismissOperation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Isundo */
            isUndo?: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "suggestion:dismiss";
        };
        /**
         * SuggestionState
         * @enum {string}
         */
        SuggestionState: "pending" | "accepted" | "dismissed";
        /**
         * UpdateAccountRequest
         * @description An absent or null field is left unchanged, except that a null `pushToken` clears it.
         */
        UpdateAccountRequest: {
            /** Displayname */
            displayName?: string | null;
            /** Reminderson */
            remindersOn?: boolean | null;
            /** Remindereverydays */
            reminderEveryDays?: number | null;
            /** Pushtoken */
            pushToken?: string | null;
        };
        /** UploadedPhoto */
        UploadedPhoto: {
            /** Key */
            key: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_sign_in_providers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInProviders"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_sign_in_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInEmailRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeSignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkSignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_apple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleSignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_google: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GoogleSignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionToken"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateAccountRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_board: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_board"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_board: {
        parameters: {
            query: {
                format: "canvas" | "markdown";
            };
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                    "text/markdown": unknown;
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_boards: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoardList"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_board: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateBoardRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoardSummary"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_board: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    duplicate_board: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DuplicateBoardRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoardSummary"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_changes: {
        parameters: {
            query?: {
                sinceRevision?: number;
            };
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeSet"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_operations: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OperationsRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OperationsResponse"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_assistant_info: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssistantInfo"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    generate_questions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuestionsRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuestionsResponse"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    build_draft: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DraftRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DraftResponse"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    generate_suggestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SuggestRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SuggestResponse"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_chat_messages: {
        parameters: {
            query?: {
                before?: number | null;
            };
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatPage"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    ask_question: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChatRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatMessage"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_plan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanResponse"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    generate_plan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssistantRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanResponse"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_receipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReceiptRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_perspectives: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PerspectiveList"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_perspective: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                perspectiveId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PerspectiveRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomPerspective"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_perspective: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                perspectiveId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    schedule_reminders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderScheduleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReminderSchedule"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_photos: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoList"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_photo: {
        parameters: {
            query?: {
                variant?: components["schemas"]["PhotoVariant"];
            };
            header?: never;
            path: {
                boardId: string;
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/webp": unknown;
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
                key: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_upload_photo"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedPhoto"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    copy_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
                key: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhotoReference"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedPhoto"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sharing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sharing"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkAccessRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sharing"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sharing"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sharing"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sharing"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
                memberId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sharing"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
                memberId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sharing"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    leave_board: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    join_with_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoinRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JoinResult"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_liveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
