openapi: 3.0.3
info:
  title: Sootline API
  version: 1.0.0
paths:
  /api/analytics:
    get:
      operationId: getAnalytics
      description: Dates are inclusive days in India. A centre manager gets their
        own centre's figures.
      parameters:
      - in: query
        name: centre_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        description: The last day of submission, in India's time zone.
      tags:
      - analytics
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Analytics'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/analytics/centres:
    get:
      operationId: listCentreFigures
      parameters:
      - in: query
        name: centre_id
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        description: The last day of submission, in India's time zone.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - analytics
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCentreFiguresList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/audit-entries:
    get:
      operationId: listAuditEntries
      parameters:
      - in: query
        name: actor_id
        schema:
          type: string
          format: uuid
      - in: query
        name: changed_field
        schema:
          type: string
          minLength: 1
          maxLength: 40
        description: A change's `field`, such as `role`.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: subject_id
        schema:
          type: string
          format: uuid
      - in: query
        name: subject_type
        schema:
          enum:
          - organisation
          - oem_user
          - employee
          - invitation
          - centre
          type: string
          minLength: 1
      tags:
      - audit-entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/accept-invitation:
    post:
      operationId: acceptInvitation
      description: Join the inviting organisation, and sign in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationAcceptanceRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/delete-removed-account:
    post:
      operationId: deleteRemovedAccount
      description: Anonymise a user whose sign-in gets 401 `account_removed`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedAccount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/login:
    post:
      operationId: login
      description: A correct temporary password gets 403 `password_change_required`
        and no token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/logout:
    post:
      operationId: logout
      description: Revoke the refresh token and the access tokens that were issued
        with it.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/auth/preview-invitation:
    post:
      operationId: previewInvitation
      description: Check the code without using it.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailedCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/refresh:
    post:
      operationId: refreshToken
      description: Return a new access token. The refresh token stays valid.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/register:
    post:
      operationId: register
      description: Create a Pending organisation, and sign in as its owner.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      description: Mail a code if an account has the address. The response is always
        the same.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/auth/reset-password:
    post:
      operationId: resetPassword
      description: Replace the password, revoke every session and sign in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/set-password:
    post:
      operationId: setFirstPassword
      description: Replace a temporary password and sign in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FirstPasswordRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/centres:
    get:
      operationId: listCentres
      description: An admin's list without city_id is paged, newest first. Any other
        is one ranked page.
      parameters:
      - in: query
        name: city_id
        schema:
          type: integer
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - centres
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCentreList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createCentre
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      tags:
      - centres
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CentreInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Centre'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/centres/{id}:
    get:
      operationId: getCentre
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - centres
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Centre'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateCentre
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - centres
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCentreInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Centre'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/centres/{id}/deactivation-preview:
    get:
      operationId: previewCentreDeactivation
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - centres
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeactivationPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/centres/{id}/intake:
    post:
      operationId: setCentreIntake
      description: Pause or resume intake. Jobs that the centre already has are not
        affected.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - centres
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CentreIntakeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Centre'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/cities:
    get:
      operationId: listCities
      parameters:
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - cities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCityList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/cleaning-interval:
    get:
      operationId: getCleaningInterval
      tags:
      - cleaning-interval
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CleaningInterval'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateCleaningInterval
      tags:
      - cleaning-interval
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCleaningIntervalRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CleaningInterval'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/employees:
    get:
      operationId: listEmployees
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: query
        name: centre_id
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: role
        schema:
          enum:
          - admin
          - centre_manager
          - technician
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - employees
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEmployeeList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createEmployee
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      tags:
      - employees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedEmployee'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/employees/{id}:
    patch:
      operationId: updateEmployee
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - employees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEmployeeInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/employees/{id}/reset-password:
    post:
      operationId: resetEmployeePassword
      description: Issue a new temporary password and revoke the employee's sessions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - employees
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedEmployee'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/exports/history-size:
    get:
      operationId: getHistoryExportSize
      parameters:
      - in: query
        name: centre_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        description: The first day of submission, in India's time zone.
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        description: The last day of submission, in India's time zone.
      - in: query
        name: is_overdue
        schema:
          type: boolean
        description: True selects the jobs that are past their promised date.
      - in: query
        name: is_vehicle_off_road
        schema:
          type: boolean
        description: True selects the open jobs whose vehicle is off road.
      - in: query
        name: min_stage_hours
        schema:
          type: integer
          maximum: 8760
          minimum: 0
        description: Selects the open jobs that have been in their status at least
          this long.
      - in: query
        name: organisation_id
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - Submitted
            - Approved
            - Rejected
            - CentreSelected
            - Accepted
            - Logistics
            - Processing
            - QualityCheck
            - Delivery
            - Delivered
            - Disputed
            - Closed
            - Cancelled
            type: string
      - in: query
        name: tab
        schema:
          enum:
          - all
          - active
          - closed
          - incoming
          - in_progress
          - done
          type: string
          minLength: 1
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryExportSize'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/exports/history.csv:
    get:
      operationId: downloadHistoryCsv
      description: Stream one row for each filter of the user's jobs that match.
      parameters:
      - in: query
        name: centre_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        description: The first day of submission, in India's time zone.
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        description: The last day of submission, in India's time zone.
      - in: query
        name: is_overdue
        schema:
          type: boolean
        description: True selects the jobs that are past their promised date.
      - in: query
        name: is_vehicle_off_road
        schema:
          type: boolean
        description: True selects the open jobs whose vehicle is off road.
      - in: query
        name: min_stage_hours
        schema:
          type: integer
          maximum: 8760
          minimum: 0
        description: Selects the open jobs that have been in their status at least
          this long.
      - in: query
        name: organisation_id
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - Submitted
            - Approved
            - Rejected
            - CentreSelected
            - Accepted
            - Logistics
            - Processing
            - QualityCheck
            - Delivery
            - Delivered
            - Disputed
            - Closed
            - Cancelled
            type: string
      - in: query
        name: tab
        schema:
          enum:
          - all
          - active
          - closed
          - incoming
          - in_progress
          - done
          type: string
          minLength: 1
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/exports/history.xlsx:
    get:
      operationId: downloadHistoryXlsx
      description: The CSV's rows. The first byte follows the last row, so poll the
        progress.
      parameters:
      - in: query
        name: centre_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        description: The first day of submission, in India's time zone.
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        description: The last day of submission, in India's time zone.
      - in: query
        name: export_id
        schema:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
        description: Any unused number. It enables getExportProgress.
      - in: query
        name: is_overdue
        schema:
          type: boolean
        description: True selects the jobs that are past their promised date.
      - in: query
        name: is_vehicle_off_road
        schema:
          type: boolean
        description: True selects the open jobs whose vehicle is off road.
      - in: query
        name: min_stage_hours
        schema:
          type: integer
          maximum: 8760
          minimum: 0
        description: Selects the open jobs that have been in their status at least
          this long.
      - in: query
        name: organisation_id
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - Submitted
            - Approved
            - Rejected
            - CentreSelected
            - Accepted
            - Logistics
            - Processing
            - QualityCheck
            - Delivery
            - Delivered
            - Disputed
            - Closed
            - Cancelled
            type: string
      - in: query
        name: tab
        schema:
          enum:
          - all
          - active
          - closed
          - incoming
          - in_progress
          - done
          type: string
          minLength: 1
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/exports/progress/{export_id}:
    get:
      operationId: getExportProgress
      parameters:
      - in: path
        name: export_id
        schema:
          type: integer
        required: true
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportProgress'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/filters:
    get:
      operationId: listFilters
      description: |-
        List delivered filters by serial, or by due date. `search` matches a serial or the
        latest vehicle.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_due_soon
        schema:
          type: boolean
          default: false
        description: Only filters that are due within 30 days or overdue, and have
          not been sent in.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - filters
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFilterSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/filters/{serial}:
    get:
      operationId: getFilterHistory
      parameters:
      - in: path
        name: serial
        schema:
          type: string
        required: true
      tags:
      - filters
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FilterHistory'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/health:
    get:
      operationId: getHealth
      description: |-
        Report each service. The status is 503 only when the database is unavailable.

        The app treats any status but 200 as offline, and every route works without Redis.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/images/{token}:
    get:
      operationId: getImage
      description: Return the file of a `url` or `thumbnail_url`. The token is its
        only credential.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - images
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs:
    get:
      operationId: listJobs
      description: |-
        List the user's jobs. `search` matches a ticket, vehicle or serial, and for employees
        a company.
      parameters:
      - in: query
        name: centre_id
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        description: The first day of submission, in India's time zone.
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        description: The last day of submission, in India's time zone.
      - in: query
        name: is_overdue
        schema:
          type: boolean
        description: True selects the jobs that are past their promised date.
      - in: query
        name: is_vehicle_off_road
        schema:
          type: boolean
        description: True selects the open jobs whose vehicle is off road.
      - in: query
        name: min_stage_hours
        schema:
          type: integer
          maximum: 8760
          minimum: 0
        description: Selects the open jobs that have been in their status at least
          this long.
      - in: query
        name: ordering
        schema:
          enum:
          - -created_at
          - created_at
          type: string
          minLength: 1
      - in: query
        name: organisation_id
        schema:
          type: string
          format: uuid
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - Submitted
            - Approved
            - Rejected
            - CentreSelected
            - Accepted
            - Logistics
            - Processing
            - QualityCheck
            - Delivery
            - Delivered
            - Disputed
            - Closed
            - Cancelled
            type: string
      - in: query
        name: tab
        schema:
          enum:
          - all
          - active
          - closed
          - incoming
          - in_progress
          - done
          type: string
          minLength: 1
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: submitJob
      description: Submit a job whose images are uploaded. A repeated request returns
        the job with 200.
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobSubmissionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}:
    get:
      operationId: getJob
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: editJob
      description: Replace the content of a Submitted or Rejected job. A repeated
        request succeeds.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobEditRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/accept:
    post:
      operationId: jobs_accept_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptanceRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/advance:
    post:
      operationId: jobs_advance_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdvanceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/approve:
    post:
      operationId: jobs_approve_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobActionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/cancel:
    post:
      operationId: jobs_cancel_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonedActionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/close:
    post:
      operationId: jobs_close_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobActionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/comments:
    get:
      operationId: listComments
      description: List the job's comments, newest first. A page of long comments
        has fewer rows.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommentList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createComment
      description: Add a comment whose images are uploaded. A repeated request returns
        it with 200.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/decline-dispute:
    post:
      operationId: jobs_decline_dispute_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonedActionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/dispute:
    post:
      operationId: jobs_dispute_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/events/{event_id}/shipment:
    patch:
      operationId: updateShipment
      description: Add or correct the shipment details of a move to Logistics, Delivery
        or Delivered.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShipmentInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/filters/{filter_id}:
    patch:
      operationId: updateQcValues
      description: |-
        Save some or all QC values of the filter's open round.

        Values that the round already holds succeed, whatever has happened to the job since.
      parameters:
      - in: path
        name: filter_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedQcValuesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobFilter'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/images:
    post:
      operationId: uploadJobImage
      description: |-
        Upload an after image for a filter, or any other image for a later request to name.

        A repeated request returns the image with 200.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobImage'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobImage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/images/{image_id}:
    delete:
      operationId: deleteJobImage
      description: Delete an after image of an open round.
      parameters:
      - in: path
        name: image_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/pickup-defaults:
    get:
      operationId: getPickupDefaults
      description: Return the pickup and the city with which the selection of a centre
        starts.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PickupDefaults'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/promised-date:
    put:
      operationId: changePromisedDate
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PromisedDateInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/reject:
    post:
      operationId: jobs_reject_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonedActionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/report:
    get:
      operationId: downloadReport
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: revision
        schema:
          type: integer
        description: Defaults to the latest.
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: uploadReport
      description: Upload the report's next revision.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ReportUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobReport'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/report/generate:
    post:
      operationId: generateReport
      description: Make the report's next revision from the QC data. 422 names each
        incomplete filter.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobReport'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/resubmit:
    post:
      operationId: jobs_resubmit_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobActionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/rework:
    post:
      operationId: jobs_rework_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FilterActionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/select-centre:
    post:
      operationId: jobs_select_centre_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CentreSelectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/transfer:
    post:
      operationId: jobs_transfer_create
      description: Apply one action of the transition table, which also decides the
        roles that may take it.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferActionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/{job_id}/vehicle-off-road:
    put:
      operationId: setVehicleOffRoad
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleOffRoadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/approve:
    post:
      operationId: approveJobs
      description: Approve several jobs, and return a result for each in the same
        order.
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkApprovalRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ApprovalResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/counts:
    get:
      operationId: getJobCounts
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/jobs/serial-warnings:
    get:
      operationId: listSerialWarnings
      description: Return the serials that have an open job, to a user who may submit
        jobs.
      parameters:
      - in: query
        name: job_id
        schema:
          type: string
          format: uuid
        description: The job that is being edited.
      - in: query
        name: serial
        schema:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 10
          minItems: 1
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SerialWarning'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/me:
    get:
      operationId: getMe
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateMe
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/me/change-password:
    post:
      operationId: changePassword
      description: Revoke every token of the user, the caller's too, and return a
        new pair.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/me/delete:
    post:
      operationId: deleteAccount
      description: Anonymise the user. Job records and issued reports stay.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags:
      - notification-preferences
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateNotificationPreferences
      tags:
      - notification-preferences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationPreferencesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/notifications:
    get:
      operationId: listNotifications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/{id}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/comment-counts:
    get:
      operationId: getCommentNotificationCounts
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentNotificationCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/counts:
    get:
      operationId: getNotificationCounts
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/read-comments:
    post:
      operationId: markCommentNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobNotificationsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/read-job:
    post:
      operationId: markJobNotificationsRead
      description: Mark the actor's notifications about `job_id` as read, except those
        of comments.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobNotificationsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/organisations:
    get:
      operationId: listOrganisations
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - Pending
          - Approved
          - Rejected
          type: string
          minLength: 1
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrganisationReviewList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{organisation_id}/invitations:
    get:
      operationId: listInvitations
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: organisation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvitationList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: inviteColleague
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: organisation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{organisation_id}/invitations/{id}:
    delete:
      operationId: withdrawInvitation
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: organisation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{organisation_id}/users:
    get:
      operationId: listOrganisationUsers
      description: The owner comes first. Only an admin also gets removed users.
      parameters:
      - in: path
        name: organisation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrganisationUserList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{organisation_id}/users/{id}:
    delete:
      operationId: removeColleague
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: organisation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}:
    get:
      operationId: getOrganisation
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationReview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateOrganisation
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganisationInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}/approve:
    post:
      operationId: approveOrganisation
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganisationApprovalRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}/reject:
    post:
      operationId: rejectOrganisation
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}/resubmit:
    post:
      operationId: resubmitOrganisation
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}/revoke:
    post:
      operationId: revokeOrganisationApproval
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/{id}/transfer-ownership:
    post:
      operationId: transferOwnership
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnershipTransferRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationUser'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/organisations/counts:
    get:
      operationId: getOrganisationCounts
      description: |-
        Makes the token's user the actor of the audit entries that a write request creates.

        django-auditlog's middleware runs before DRF has authenticated, and on read requests too.
        `set_actor` cannot be nested, so a service calls it only for a request without a token.
      tags:
      - organisations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/push-devices:
    post:
      operationId: registerPushDevice
      description: Send this session's pushes to `token`, replacing any other registration
        of either.
      tags:
      - push-devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRegistrationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/push-devices/{id}:
    delete:
      operationId: unregisterPushDevice
      description: Unregister a device. Needs no session, so it can follow a sign-out
        made offline.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - push-devices
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/roles:
    get:
      operationId: listRoles
      tags:
      - roles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRoleSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/vehicles:
    get:
      operationId: listVehicles
      description: List the organisation's vehicles, last submitted first. `search`
        is a registration.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVehicleList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AcceptanceRequest:
      type: object
      properties:
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          description: The status that the client last saw. The answer is 409 if it
            has changed.
        version:
          type: integer
          description: The job's version that the client last saw. The answer is 409
            after an edit.
        promised_date:
          type: string
          format: date
          nullable: true
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    AccountDeletionRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    AdvanceRequest:
      type: object
      properties:
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          description: The status that the client last saw. The answer is 409 if it
            has changed.
        version:
          type: integer
          description: The job's version that the client last saw. The answer is 409
            after an edit.
        to_status:
          $ref: '#/components/schemas/JobStatus'
        note:
          type: string
          maxLength: 2000
        shipment:
          $ref: '#/components/schemas/ShipmentInputRequest'
      required:
      - to_status
    Analytics:
      type: object
      properties:
        job_count:
          type: integer
          description: Jobs submitted in the range.
        current_month_job_count:
          type: integer
          nullable: true
          description: Null if the range lies outside the current month.
        totals:
          $ref: '#/components/schemas/Figures'
        jobs_per_month:
          type: array
          items:
            $ref: '#/components/schemas/MonthJobCount'
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageTime'
        failure_reasons:
          type: array
          items:
            $ref: '#/components/schemas/FailureCount'
        vehicle_models:
          type: array
          items:
            $ref: '#/components/schemas/VehicleModelFigures'
          description: The 20 models with the most delivered jobs.
      required:
      - job_count
      - current_month_job_count
      - totals
      - jobs_per_month
      - stages
      - failure_reasons
      - vehicle_models
    ApprovalResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        error_code:
          type: string
          nullable: true
          description: Null if approved; else not_found, invalid_transition or version_conflict.
      required:
      - id
      - error_code
    AuditAction:
      enum:
      - create
      - update
      - delete
      type: string
    AuditActor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
      required:
      - id
      - name
      - role
    AuditChange:
      type: object
      description: Values are display text, or null if empty. A password has null
        on both sides.
      properties:
        field:
          type: string
        field_label:
          type: string
        before:
          type: string
          nullable: true
        after:
          type: string
          nullable: true
      required:
      - field
      - field_label
      - before
      - after
    AuditEntry:
      type: object
      properties:
        id:
          type: integer
        occurred_at:
          type: string
          format: date-time
        actor:
          allOf:
          - $ref: '#/components/schemas/AuditActor'
          nullable: true
          description: Null for a management command.
        action:
          allOf:
          - $ref: '#/components/schemas/AuditAction'
        subject_type:
          $ref: '#/components/schemas/AuditSubjectType'
        subject_id:
          type: string
          format: uuid
        subject_name:
          type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AuditChange'
      required:
      - id
      - occurred_at
      - actor
      - action
      - subject_type
      - subject_id
      - subject_name
      - changes
    AuditSubjectType:
      enum:
      - organisation
      - oem_user
      - employee
      - invitation
      - centre
      type: string
    BulkApprovalRequest:
      type: object
      properties:
        jobs:
          type: array
          items:
            $ref: '#/components/schemas/JobApprovalRequest'
      required:
      - jobs
    Capability:
      enum:
      - review_accounts
      - review_jobs
      - resolve_jobs
      - manage_centres
      - manage_employees
      - view_audit_log
      - view_analytics
      - pause_intake
      - receive_jobs
      - advance_jobs
      - record_qc
      type: string
    CapacityStatus:
      enum:
      - has_space
      - busy
      type: string
    Centre:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        city:
          type: string
        address:
          type: string
        phone:
          type: string
        gstin:
          type: string
        latitude:
          type: number
          format: double
          nullable: true
        longitude:
          type: number
          format: double
          nullable: true
        capacity:
          type: integer
        is_active:
          type: boolean
        is_accepting_jobs:
          type: boolean
        capacity_status:
          $ref: '#/components/schemas/CapacityStatus'
        open_job_count:
          type: integer
          nullable: true
          description: Null except for admins and the centre's manager.
        has_active_staff:
          type: boolean
          nullable: true
          description: Null except for admins.
        distance_km:
          type: number
          format: double
          nullable: true
          description: Straight line from city_id or, without it, the user's centre.
        usual_turnaround_days:
          type: integer
          nullable: true
          description: Null until the centre has delivered enough jobs.
        pass_rate_percent:
          type: number
          format: double
          nullable: true
      required:
      - id
      - name
      - city
      - address
      - phone
      - gstin
      - latitude
      - longitude
      - capacity
      - is_active
      - is_accepting_jobs
      - capacity_status
      - open_job_count
      - has_active_staff
      - distance_km
      - usual_turnaround_days
      - pass_rate_percent
    CentreFigures:
      type: object
      description: Figures of the jobs that were first delivered in the range. Null
        means no data.
      properties:
        delivered_job_count:
          type: integer
        turnaround_days:
          type: number
          format: double
          nullable: true
          description: Mean time from Accepted to the first Delivered.
        dispute_count:
          type: integer
        filter_count:
          type: integer
        passed_count:
          type: integer
        pass_rate_percent:
          type: number
          format: double
          nullable: true
          description: On each filter's latest finished round.
        first_round_pass_rate_percent:
          type: number
          format: double
          nullable: true
          description: A rework counts as a failure.
        back_pressure_reduction_percent:
          type: number
          format: double
          nullable: true
          description: Mean over the filters that were cleaned.
        id:
          type: string
          format: uuid
        name:
          type: string
        job_count:
          type: integer
          description: Jobs submitted in the range.
      required:
      - delivered_job_count
      - turnaround_days
      - dispute_count
      - filter_count
      - passed_count
      - pass_rate_percent
      - first_round_pass_rate_percent
      - back_pressure_reduction_percent
      - id
      - name
      - job_count
    CentreInputRequest:
      type: object
      description: Omitted coordinates are looked up by city name.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        city:
          type: string
          minLength: 1
          maxLength: 100
        address:
          type: string
          maxLength: 500
        phone:
          type: string
        gstin:
          type: string
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        capacity:
          type: integer
          maximum: 32767
          minimum: 1
          description: Number of open jobs at which the centre is busy.
        is_active:
          type: boolean
        is_accepting_jobs:
          type: boolean
      required:
      - city
      - name
    CentreIntakeRequest:
      type: object
      properties:
        is_accepting_jobs:
          type: boolean
      required:
      - is_accepting_jobs
    CentreSelectionRequest:
      type: object
      properties:
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          description: The status that the client last saw. The answer is 409 if it
            has changed.
        version:
          type: integer
          description: The job's version that the client last saw. The answer is 409
            after an edit.
        centre_id:
          type: string
          format: uuid
        pickup:
          allOf:
          - $ref: '#/components/schemas/PickupInputRequest'
          description: Defaults to the pickup defaults.
      required:
      - centre_id
    CentreSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        city:
          type: string
          maxLength: 100
        address:
          type: string
          maxLength: 500
        phone:
          type: string
          maxLength: 16
        is_active:
          type: boolean
        is_accepting_jobs:
          type: boolean
      required:
      - id
      - name
      - city
      - address
      - phone
      - is_active
      - is_accepting_jobs
    City:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        state:
          type: string
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
      required:
      - id
      - name
      - state
      - latitude
      - longitude
    CleaningInterval:
      type: object
      description: The organisation's estimate for filters that have no interval of
        their own.
      properties:
        interval_km:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
        interval_hours:
          type: integer
          maximum: 50000
          minimum: 1
          nullable: true
      required:
      - interval_km
      - interval_hours
    CleaningMethod:
      enum:
      - pneumatic
      - thermal
      - aqueous
      - ultrasonic
      type: string
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        author_id:
          type: string
          format: uuid
        author_name:
          type: string
        author_role:
          $ref: '#/components/schemas/Role'
        images:
          type: array
          items:
            $ref: '#/components/schemas/JobImage'
        created_at:
          type: string
          format: date-time
      required:
      - id
      - text
      - author_id
      - author_name
      - author_role
      - images
      - created_at
    CommentInputRequest:
      type: object
      description: Its validated data are arguments of `create_comment`.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 2000
        image_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Uploaded with kind `comment`.
          maxItems: 4
      required:
      - id
    CommentNotificationCounts:
      type: object
      properties:
        unread_by_job_id:
          type: object
          additionalProperties:
            type: integer
          description: Counts the newest 500. A job without any is omitted.
      required:
      - unread_by_job_id
    CreatedEmployee:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
        role:
          $ref: '#/components/schemas/EmployeeRole'
        centre_id:
          type: string
          format: uuid
          nullable: true
        centre:
          allOf:
          - $ref: '#/components/schemas/CentreSummary'
          nullable: true
        is_active:
          type: boolean
        has_temporary_password:
          type: boolean
        temporary_password_expires_at:
          type: string
          format: date-time
          nullable: true
          description: Set while the password is one that an admin issued.
        created_at:
          type: string
          format: date-time
        temporary_password:
          type: string
          description: Returned only this once.
      required:
      - id
      - name
      - email
      - phone
      - role
      - centre_id
      - centre
      - is_active
      - has_temporary_password
      - temporary_password_expires_at
      - created_at
      - temporary_password
    DeactivationPreview:
      type: object
      properties:
        returned_job_count:
          type: integer
          description: Unaccepted jobs, which go back to Approved.
        continuing_job_count:
          type: integer
          description: Accepted jobs, which the centre's staff finish.
        active_staff_count:
          type: integer
          description: They can still sign in.
      required:
      - returned_job_count
      - continuing_job_count
      - active_staff_count
    DeletedAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The user whose local data the client now erases.
      required:
      - id
    DisputeRequest:
      type: object
      properties:
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          description: The status that the client last saw. The answer is 409 if it
            has changed.
        version:
          type: integer
          description: The job's version that the client last saw. The answer is 409
            after an edit.
        reason:
          type: string
          minLength: 1
          maxLength: 2000
        filter_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Defaults to all of the job's filters.
          maxItems: 10
          minItems: 1
        image_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Uploaded with kind `dispute`.
          maxItems: 10
      required:
      - reason
    EarlierCleanings:
      type: object
      description: The delivered jobs with this serial that the user may see.
      properties:
        count:
          type: integer
        last_delivered_at:
          type: string
          format: date-time
          nullable: true
      required:
      - count
      - last_delivered_at
    Employee:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
        role:
          $ref: '#/components/schemas/EmployeeRole'
        centre_id:
          type: string
          format: uuid
          nullable: true
        centre:
          allOf:
          - $ref: '#/components/schemas/CentreSummary'
          nullable: true
        is_active:
          type: boolean
        has_temporary_password:
          type: boolean
        temporary_password_expires_at:
          type: string
          format: date-time
          nullable: true
          description: Set while the password is one that an admin issued.
        created_at:
          type: string
          format: date-time
      required:
      - id
      - name
      - email
      - phone
      - role
      - centre_id
      - centre
      - is_active
      - has_temporary_password
      - temporary_password_expires_at
      - created_at
    EmployeeInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        phone:
          type: string
        role:
          $ref: '#/components/schemas/EmployeeRole'
        centre_id:
          type: string
          format: uuid
          nullable: true
          description: Required for centre staff, and ignored for an admin.
        is_active:
          type: boolean
      required:
      - email
      - name
      - role
    EmployeeRole:
      enum:
      - admin
      - centre_manager
      - technician
      type: string
    EstimateBasis:
      enum:
      - own_intervals
      - organisation_interval
      type: string
    ExportProgress:
      type: object
      properties:
        written_row_count:
          type: integer
      required:
      - written_row_count
    FailureCount:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/FailureReason'
        filter_count:
          type: integer
      required:
      - reason
      - filter_count
    FailureReason:
      enum:
      - cracked
      - melted
      - soot_bypass
      - oil_or_coolant
      - loose_core
      - housing_damage
      - still_restricted
      - other
      type: string
    Figures:
      type: object
      description: Figures of the jobs that were first delivered in the range. Null
        means no data.
      properties:
        delivered_job_count:
          type: integer
        turnaround_days:
          type: number
          format: double
          nullable: true
          description: Mean time from Accepted to the first Delivered.
        dispute_count:
          type: integer
        filter_count:
          type: integer
        passed_count:
          type: integer
        pass_rate_percent:
          type: number
          format: double
          nullable: true
          description: On each filter's latest finished round.
        first_round_pass_rate_percent:
          type: number
          format: double
          nullable: true
          description: A rework counts as a failure.
        back_pressure_reduction_percent:
          type: number
          format: double
          nullable: true
          description: Mean over the filters that were cleaned.
      required:
      - delivered_job_count
      - turnaround_days
      - dispute_count
      - filter_count
      - passed_count
      - pass_rate_percent
      - first_round_pass_rate_percent
      - back_pressure_reduction_percent
    FilterActionRequest:
      type: object
      properties:
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          description: The status that the client last saw. The answer is 409 if it
            has changed.
        version:
          type: integer
          description: The job's version that the client last saw. The answer is 409
            after an edit.
        reason:
          type: string
          minLength: 1
          maxLength: 2000
        filter_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Defaults to all of the job's filters.
          maxItems: 10
          minItems: 1
      required:
      - reason
    FilterCleaning:
      type: object
      description: The before value is the filter's first in that job, and the rest
        is its last round's.
      properties:
        job_id:
          type: string
          format: uuid
        ticket_number:
          type: string
        centre_name:
          type: string
        delivered_at:
          type: string
          format: date-time
        vehicle_registration:
          type: string
        odometer_km:
          type: integer
        engine_hours:
          type: integer
          nullable: true
        round_count:
          type: integer
        back_pressure_before_kpa:
          type: number
          format: double
        back_pressure_after_kpa:
          type: number
          format: double
        back_pressure_reduction_percent:
          type: number
          format: double
          nullable: true
        mass_removed_grams:
          type: integer
          nullable: true
        cleaning_method:
          allOf:
          - $ref: '#/components/schemas/CleaningMethod'
          nullable: true
        qc_pass:
          type: boolean
        failure_reason:
          allOf:
          - $ref: '#/components/schemas/FailureReason'
          nullable: true
        is_not_cleaned:
          type: boolean
      required:
      - job_id
      - ticket_number
      - centre_name
      - delivered_at
      - vehicle_registration
      - odometer_km
      - engine_hours
      - round_count
      - back_pressure_before_kpa
      - back_pressure_after_kpa
      - back_pressure_reduction_percent
      - mass_removed_grams
      - cleaning_method
      - qc_pass
      - failure_reason
      - is_not_cleaned
    FilterHistory:
      type: object
      properties:
        serial:
          type: string
        records:
          type: array
          items:
            $ref: '#/components/schemas/FilterRecord'
          description: One for each organisation.
      required:
      - serial
      - records
    FilterRecord:
      type: object
      description: One serial of one organisation, as of its latest delivered cleaning.
      properties:
        serial:
          type: string
        type:
          $ref: '#/components/schemas/FilterType'
        organisation_id:
          type: string
          format: uuid
        organisation_name:
          type: string
        vehicle_registration:
          type: string
        cleaning_count:
          type: integer
        last_delivered_at:
          type: string
          format: date-time
        qc_pass:
          type: boolean
        next_cleaning:
          allOf:
          - $ref: '#/components/schemas/NextCleaning'
          nullable: true
          description: Null after a failure, and without a basis.
        vehicles:
          type: array
          items:
            $ref: '#/components/schemas/FilterVehicle'
          description: The latest first.
        cleanings:
          type: array
          items:
            $ref: '#/components/schemas/FilterCleaning'
          description: The latest first.
      required:
      - serial
      - type
      - organisation_id
      - organisation_name
      - vehicle_registration
      - cleaning_count
      - last_delivered_at
      - qc_pass
      - next_cleaning
      - vehicles
      - cleanings
    FilterSubmissionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        serial:
          type: string
          minLength: 1
        type:
          $ref: '#/components/schemas/FilterType'
        image_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Those of the job's `image_ids` that show this filter.
          maxItems: 10
      required:
      - id
      - serial
      - type
    FilterSummary:
      type: object
      description: One serial of one organisation, as of its latest delivered cleaning.
      properties:
        serial:
          type: string
        type:
          $ref: '#/components/schemas/FilterType'
        organisation_id:
          type: string
          format: uuid
        organisation_name:
          type: string
        vehicle_registration:
          type: string
        cleaning_count:
          type: integer
        last_delivered_at:
          type: string
          format: date-time
        qc_pass:
          type: boolean
        next_cleaning:
          allOf:
          - $ref: '#/components/schemas/NextCleaning'
          nullable: true
          description: Null after a failure, and without a basis.
      required:
      - serial
      - type
      - organisation_id
      - organisation_name
      - vehicle_registration
      - cleaning_count
      - last_delivered_at
      - qc_pass
      - next_cleaning
    FilterType:
      enum:
      - DPF
      - DOC
      - DOC_DPF
      - SCR
      - OTHER
      type: string
    FilterVehicle:
      type: object
      properties:
        vehicle_registration:
          type: string
        make:
          type: string
        model:
          type: string
        cleaning_count:
          type: integer
        first_delivered_at:
          type: string
          format: date-time
        last_delivered_at:
          type: string
          format: date-time
      required:
      - vehicle_registration
      - make
      - model
      - cleaning_count
      - first_delivered_at
      - last_delivered_at
    FirstPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        temporary_password:
          type: string
          minLength: 1
          maxLength: 128
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - new_password
      - temporary_password
    Health:
      type: object
      properties:
        database:
          $ref: '#/components/schemas/ServiceStatus'
        redis:
          $ref: '#/components/schemas/ServiceStatus'
      required:
      - database
      - redis
    HistoryExportSize:
      type: object
      description: Exports are streamed without a Content-Length, so progress is measured
        against this.
      properties:
        row_count:
          type: integer
        estimated_csv_bytes:
          type: integer
        estimated_xlsx_bytes:
          type: integer
      required:
      - row_count
      - estimated_csv_bytes
      - estimated_xlsx_bytes
    ImageKind:
      enum:
      - intake
      - after
      - dispute
      - receipt
      - comment
      type: string
    ImageUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
        kind:
          $ref: '#/components/schemas/ImageKind'
        filter_id:
          type: string
          format: uuid
          description: Required for an after image.
        round_number:
          type: integer
          description: The round of an after image. 409 if a later one has started.
      required:
      - file
      - id
      - kind
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          maxLength: 254
        invited_by_name:
          type: string
        expires_at:
          type: string
          format: date-time
        is_expired:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - id
      - email
      - invited_by_name
      - expires_at
      - is_expired
      - created_at
    InvitationAcceptanceRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: Case and separators are ignored.
          maxLength: 40
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - name
      - password
      - phone
    InvitationInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    InvitationPreview:
      type: object
      properties:
        organisation_name:
          type: string
        invited_by_name:
          type: string
        replaced_organisation_name:
          type: string
          nullable: true
          description: The address's unapproved registration, which accepting deletes.
      required:
      - organisation_name
      - invited_by_name
      - replaced_organisation_name
    JobAction:
      enum:
      - submit
      - approve
      - reject
      - resubmit
      - select_centre
      - accept
      - transfer
      - deactivate_centre
      - advance
      - rework
      - close
      - dispute
      - decline_dispute
      - cancel
      type: string
    JobActionRequest:
      type: object
      properties:
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          description: The status that the client last saw. The answer is 409 if it
            has changed.
        version:
          type: integer
          description: The job's version that the client last saw. The answer is 409
            after an edit.
    JobApprovalRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          description: The version that the admin saw.
      required:
      - id
    JobCentre:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        city:
          type: string
        address:
          type: string
        phone:
          type: string
      required:
      - id
      - name
      - city
      - address
      - phone
    JobContact:
      type: object
      properties:
        name:
          type: string
        phone:
          type: string
      required:
      - name
      - phone
    JobCounts:
      type: object
      properties:
        active:
          type: integer
        incoming:
          type: integer
        in_progress:
          type: integer
        awaiting_approval:
          type: integer
      required:
      - active
      - incoming
      - in_progress
      - awaiting_approval
    JobDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ticket_number:
          type: string
        status:
          $ref: '#/components/schemas/JobStatus'
        version:
          type: integer
          description: Incremented by each edit of the job.
        vehicle_registration:
          type: string
        make:
          type: string
        model:
          type: string
        organisation_name:
          type: string
        centre_name:
          type: string
          nullable: true
        filter_count:
          type: integer
        pending_qc_count:
          type: integer
          description: Filters that lack QC values or an after image. 0 for an OEM,
            and outside Processing and QualityCheck.
        cover_image_id:
          type: string
          format: uuid
        thumbnail_url:
          type: string
        is_vehicle_off_road:
          type: boolean
          description: Cleared by delivery or cancellation.
        promised_date:
          type: string
          format: date
          nullable: true
        is_overdue:
          type: boolean
          description: Whether the promised date has passed, in India, before Delivered.
        status_changed_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        created_at:
          type: string
          format: date-time
        year:
          type: integer
        odometer_km:
          type: integer
        engine_hours:
          type: integer
          nullable: true
        notes:
          type: string
        closed_at:
          type: string
          format: date-time
          nullable: true
        organisation:
          $ref: '#/components/schemas/JobOrganisation'
        contact:
          $ref: '#/components/schemas/JobContact'
        pickup:
          allOf:
          - $ref: '#/components/schemas/Pickup'
          nullable: true
          description: Set by the selection of a centre.
        centre:
          allOf:
          - $ref: '#/components/schemas/JobCentre'
          nullable: true
        filters:
          type: array
          items:
            $ref: '#/components/schemas/JobFilter'
        images:
          type: array
          items:
            $ref: '#/components/schemas/JobImage'
        events:
          type: array
          items:
            $ref: '#/components/schemas/StageEvent'
        transfers:
          type: array
          items:
            $ref: '#/components/schemas/Transfer'
        promised_date_changes:
          type: array
          items:
            $ref: '#/components/schemas/PromisedDateChange'
        suggested_promised_date:
          type: string
          format: date
          nullable: true
          description: For staff before acceptance, once their centre has a usual
            turnaround.
        comment_count:
          type: integer
        report:
          allOf:
          - $ref: '#/components/schemas/JobReport'
          nullable: true
        earlier_reports:
          type: array
          items:
            $ref: '#/components/schemas/JobReport'
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/JobAction'
        next_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          nullable: true
          description: The `to_status` of `advance`, if allowed.
        can_edit_qc:
          type: boolean
          description: Whether the user may change QC values, after images and the
            report.
        can_edit:
          type: boolean
          description: Whether the user may edit the job's content.
        can_change_promised_date:
          type: boolean
        can_mark_vehicle_off_road:
          type: boolean
        missing_requirements:
          type: array
          items:
            $ref: '#/components/schemas/MissingRequirement'
          description: What Delivery still needs, during Processing and QualityCheck.
      required:
      - id
      - ticket_number
      - status
      - version
      - vehicle_registration
      - make
      - model
      - organisation_name
      - centre_name
      - filter_count
      - pending_qc_count
      - cover_image_id
      - thumbnail_url
      - is_vehicle_off_road
      - promised_date
      - is_overdue
      - status_changed_at
      - updated_at
      - created_at
      - year
      - odometer_km
      - engine_hours
      - notes
      - closed_at
      - organisation
      - contact
      - pickup
      - centre
      - filters
      - images
      - events
      - transfers
      - promised_date_changes
      - suggested_promised_date
      - comment_count
      - report
      - earlier_reports
      - allowed_actions
      - next_status
      - can_edit_qc
      - can_edit
      - can_change_promised_date
      - can_mark_vehicle_off_road
      - missing_requirements
    JobEditRequest:
      type: object
      properties:
        vehicle_registration:
          type: string
          minLength: 1
          maxLength: 40
        make:
          type: string
          minLength: 1
          maxLength: 60
        model:
          type: string
          minLength: 1
          maxLength: 60
        year:
          type: integer
          minimum: 1950
        odometer_km:
          type: integer
          maximum: 9999999
          minimum: 0
        engine_hours:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        notes:
          type: string
          default: ''
          maxLength: 2000
        is_vehicle_off_road:
          type: boolean
        filters:
          type: array
          items:
            $ref: '#/components/schemas/FilterSubmissionRequest'
        image_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
          minItems: 1
        version:
          type: integer
          description: The version that the client edited. 409 if it has changed.
      required:
      - filters
      - image_ids
      - make
      - model
      - odometer_km
      - vehicle_registration
      - year
    JobFilter:
      type: object
      description: A filter with the values of the latest round that the user may
        see.
      properties:
        round_number:
          type: integer
        back_pressure_before_kpa:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        back_pressure_after_kpa:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        weight_before_kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        weight_after_kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        cleaning_method:
          allOf:
          - $ref: '#/components/schemas/CleaningMethod'
          nullable: true
        qc_pass:
          type: boolean
          nullable: true
        failure_reason:
          allOf:
          - $ref: '#/components/schemas/FailureReason'
          nullable: true
        failure_note:
          type: string
        is_not_cleaned:
          type: boolean
        checked_by_name:
          type: string
          nullable: true
        checked_at:
          type: string
          format: date-time
          nullable: true
        id:
          type: string
          format: uuid
        serial:
          type: string
        type:
          $ref: '#/components/schemas/FilterType'
        version:
          type: integer
        is_editable:
          type: boolean
        initial_back_pressure_kpa:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
          description: The first before value of any round.
        initial_weight_kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
          description: The first before value of any round.
        back_pressure_reduction_percent:
          type: number
          format: double
          nullable: true
          description: From `initial_back_pressure_kpa` to `back_pressure_after_kpa`.
        mass_removed_grams:
          type: integer
          nullable: true
          description: From `initial_weight_kg` to `weight_after_kg`.
        earlier_rounds:
          type: array
          items:
            $ref: '#/components/schemas/QcRound'
        other_open_job:
          allOf:
          - $ref: '#/components/schemas/OtherOpenJob'
          nullable: true
          description: Another open job with this serial. Set until acceptance.
        earlier_cleanings:
          allOf:
          - $ref: '#/components/schemas/EarlierCleanings'
          nullable: true
          description: Set until acceptance.
      required:
      - round_number
      - back_pressure_before_kpa
      - back_pressure_after_kpa
      - weight_before_kg
      - weight_after_kg
      - cleaning_method
      - qc_pass
      - failure_reason
      - failure_note
      - is_not_cleaned
      - checked_by_name
      - checked_at
      - id
      - serial
      - type
      - version
      - is_editable
      - initial_back_pressure_kpa
      - initial_weight_kg
      - back_pressure_reduction_percent
      - mass_removed_grams
      - earlier_rounds
      - other_open_job
      - earlier_cleanings
    JobImage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ImageKind'
        filter_id:
          type: string
          format: uuid
          nullable: true
        event_id:
          type: string
          format: uuid
          nullable: true
          description: Of a dispute or receipt image.
        round_number:
          type: integer
          nullable: true
        storage_key:
          type: string
        url:
          type: string
          description: Signed, and valid for one hour.
        thumbnail_url:
          type: string
          description: Signed, and valid for one hour.
        width:
          type: integer
        height:
          type: integer
      required:
      - id
      - kind
      - filter_id
      - event_id
      - round_number
      - storage_key
      - url
      - thumbnail_url
      - width
      - height
    JobNotificationsRequest:
      type: object
      properties:
        job_id:
          type: string
          format: uuid
      required:
      - job_id
    JobOrganisation:
      type: object
      description: The organisation as it was at submission.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        gstin:
          type: string
        address:
          type: string
      required:
      - id
      - name
      - gstin
      - address
    JobReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
        file_name:
          type: string
        source:
          $ref: '#/components/schemas/ReportSource'
        size_bytes:
          type: integer
        is_outdated:
          type: boolean
          description: True after a QC change or a newer revision.
        created_at:
          type: string
          format: date-time
      required:
      - id
      - revision
      - file_name
      - source
      - size_bytes
      - is_outdated
      - created_at
    JobStatus:
      enum:
      - Submitted
      - Approved
      - Rejected
      - CentreSelected
      - Accepted
      - Logistics
      - Processing
      - QualityCheck
      - Delivery
      - Delivered
      - Disputed
      - Closed
      - Cancelled
      type: string
    JobSubmissionRequest:
      type: object
      properties:
        vehicle_registration:
          type: string
          minLength: 1
          maxLength: 40
        make:
          type: string
          minLength: 1
          maxLength: 60
        model:
          type: string
          minLength: 1
          maxLength: 60
        year:
          type: integer
          minimum: 1950
        odometer_km:
          type: integer
          maximum: 9999999
          minimum: 0
        engine_hours:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        notes:
          type: string
          default: ''
          maxLength: 2000
        is_vehicle_off_road:
          type: boolean
        filters:
          type: array
          items:
            $ref: '#/components/schemas/FilterSubmissionRequest'
        image_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
          minItems: 1
        id:
          type: string
          format: uuid
      required:
      - filters
      - id
      - image_ids
      - make
      - model
      - odometer_km
      - vehicle_registration
      - year
    JobSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ticket_number:
          type: string
        status:
          $ref: '#/components/schemas/JobStatus'
        version:
          type: integer
          description: Incremented by each edit of the job.
        vehicle_registration:
          type: string
        make:
          type: string
        model:
          type: string
        organisation_name:
          type: string
        centre_name:
          type: string
          nullable: true
        filter_count:
          type: integer
        pending_qc_count:
          type: integer
          description: Filters that lack QC values or an after image. 0 for an OEM,
            and outside Processing and QualityCheck.
        cover_image_id:
          type: string
          format: uuid
        thumbnail_url:
          type: string
        is_vehicle_off_road:
          type: boolean
          description: Cleared by delivery or cancellation.
        promised_date:
          type: string
          format: date
          nullable: true
        is_overdue:
          type: boolean
          description: Whether the promised date has passed, in India, before Delivered.
        status_changed_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        created_at:
          type: string
          format: date-time
      required:
      - id
      - ticket_number
      - status
      - version
      - vehicle_registration
      - make
      - model
      - organisation_name
      - centre_name
      - filter_count
      - pending_qc_count
      - cover_image_id
      - thumbnail_url
      - is_vehicle_off_road
      - promised_date
      - is_overdue
      - status_changed_at
      - updated_at
      - created_at
    Language:
      enum:
      - en
      - hi
      type: string
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    MailedCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: Case and separators are ignored.
          maxLength: 40
      required:
      - code
      - email
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
        role:
          $ref: '#/components/schemas/Role'
        is_owner:
          type: boolean
          default: false
        organisation:
          allOf:
          - $ref: '#/components/schemas/Organisation'
          nullable: true
        centre:
          allOf:
          - $ref: '#/components/schemas/CentreSummary'
          nullable: true
      required:
      - id
      - name
      - email
      - phone
      - role
      - is_owner
      - organisation
      - centre
    MissingRequirement:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/RequirementCode'
        filter_id:
          type: string
          format: uuid
          nullable: true
        serial:
          type: string
          nullable: true
      required:
      - code
      - filter_id
      - serial
    MonthJobCount:
      type: object
      properties:
        month:
          type: string
          format: date
          description: The month's first day.
        job_count:
          type: integer
        is_current:
          type: boolean
      required:
      - month
      - job_count
      - is_current
    NextCleaning:
      type: object
      properties:
        unit:
          $ref: '#/components/schemas/UsageUnit'
        due_reading:
          type: integer
          description: The odometer or engine hours when it is due.
        interval:
          type: integer
        basis:
          $ref: '#/components/schemas/EstimateBasis'
        interval_count:
          type: integer
          description: How many of the filter's own intervals `interval` is the mean
            of.
        due_date:
          type: string
          format: date
          nullable: true
          description: Null until two delivered jobs show the current vehicle's usage.
        is_due_soon:
          type: boolean
      required:
      - unit
      - due_reading
      - interval
      - basis
      - interval_count
      - due_date
      - is_due_soon
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        job_id:
          type: string
          format: uuid
          nullable: true
        parameters:
          $ref: '#/components/schemas/NotificationParameters'
        created_at:
          type: string
          format: date-time
        read_at:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - kind
      - job_id
      - parameters
      - created_at
      - read_at
    NotificationCounts:
      type: object
      properties:
        unread:
          type: integer
          description: At most 100.
      required:
      - unread
    NotificationKind:
      enum:
      - job_approved
      - job_rejected
      - job_resubmitted
      - job_centre_selected
      - job_transferred
      - job_returned
      - job_accepted
      - job_logistics
      - job_processing
      - job_quality_check
      - job_rework
      - job_delivery
      - job_delivery_with_failure
      - job_delivered
      - job_disputed
      - job_dispute_declined
      - job_closed
      - job_cancelled
      - job_commented
      - job_promised_date_changed
      - approval_reminder
      - acceptance_reminder
      - overdue_reminder
      - closure_reminder
      - organisation_approved
      - organisation_rejected
      type: string
    NotificationParameters:
      type: object
      description: Values for the text of a notification. One that does not apply
        to its kind is empty.
      properties:
        ticket_number:
          type: string
          default: ''
        vehicle_registration:
          type: string
          default: ''
        organisation_name:
          type: string
          default: ''
        centre_name:
          type: string
          default: ''
        former_centre_name:
          type: string
          default: ''
          description: The sender of a transfer.
        reason:
          type: string
          default: ''
        failed_serials:
          type: string
          default: ''
          description: Joined with commas.
        author_name:
          type: string
          default: ''
        comment_text:
          type: string
          default: ''
          description: Empty for photos alone.
        promised_date:
          type: string
          default: ''
          description: An ISO 8601 date.
      required:
      - ticket_number
      - vehicle_registration
      - organisation_name
      - centre_name
      - former_centre_name
      - reason
      - failed_serials
      - author_name
      - comment_text
      - promised_date
    NotificationPreferences:
      type: object
      properties:
        is_action_push_enabled:
          type: boolean
          description: Comments, reminders, and jobs that wait for this user's side.
        is_progress_push_enabled:
          type: boolean
          description: Every other change to a job.
        is_account_push_enabled:
          type: boolean
          description: Approval or rejection of the user's organisation.
      required:
      - is_action_push_enabled
      - is_progress_push_enabled
      - is_account_push_enabled
    Organisation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        gstin:
          type: string
          maxLength: 15
        state_code:
          type: string
          maxLength: 2
        address:
          type: string
          maxLength: 500
        status:
          allOf:
          - $ref: '#/components/schemas/OrganisationStatus'
          default: Pending
        reject_reason:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - id
      - name
      - gstin
      - state_code
      - address
      - status
      - reject_reason
      - created_at
    OrganisationApprovalRequest:
      type: object
      properties:
        gstin:
          type: string
          minLength: 1
          description: The GSTIN that the admin saw.
      required:
      - gstin
    OrganisationCounts:
      type: object
      properties:
        pending:
          type: integer
        approved:
          type: integer
        rejected:
          type: integer
      required:
      - pending
      - approved
      - rejected
    OrganisationOwner:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
      required:
      - id
      - name
      - email
      - phone
    OrganisationReview:
      type: object
      description: An organisation with what an admin needs in order to decide on
        it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        gstin:
          type: string
          maxLength: 15
        state_code:
          type: string
          maxLength: 2
        address:
          type: string
          maxLength: 500
        status:
          allOf:
          - $ref: '#/components/schemas/OrganisationStatus'
          default: Pending
        reject_reason:
          type: string
        created_at:
          type: string
          format: date-time
        owner:
          allOf:
          - $ref: '#/components/schemas/OrganisationOwner'
          nullable: true
        has_valid_gstin_checksum:
          type: boolean
        has_duplicate_gstin:
          type: boolean
          description: Another Pending or Approved organisation has the same GSTIN.
        is_gstin_taken:
          type: boolean
          description: Another Approved organisation has the same GSTIN, which blocks
            approval.
      required:
      - id
      - name
      - gstin
      - state_code
      - address
      - status
      - reject_reason
      - created_at
      - owner
      - has_valid_gstin_checksum
      - has_duplicate_gstin
      - is_gstin_taken
    OrganisationStatus:
      enum:
      - Pending
      - Approved
      - Rejected
      type: string
    OrganisationUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 16
        is_owner:
          type: boolean
        is_active:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - id
      - name
      - email
      - phone
      - is_owner
      - is_active
      - created_at
    OtherOpenJob:
      type: object
      description: Both fields are null when the user may not see that job.
      properties:
        ticket_number:
          type: string
          nullable: true
        centre_name:
          type: string
          nullable: true
      required:
      - ticket_number
      - centre_name
    OwnershipTransferRequest:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
      required:
      - user_id
    PaginatedAuditEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedCentreFiguresList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CentreFigures'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedCentreList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Centre'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedCityList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/City'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedCommentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedEmployeeList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Employee'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedFilterSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FilterSummary'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedInvitationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedJobSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobSummary'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedNotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedOrganisationReviewList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrganisationReview'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedOrganisationUserList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrganisationUser'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedRoleSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RoleSummary'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedVehicleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vehicle'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 128
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - current_password
      - new_password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: Case and separators are ignored.
          maxLength: 40
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - new_password
    PatchedCentreInputRequest:
      type: object
      description: Omitted coordinates are looked up by city name.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        city:
          type: string
          minLength: 1
          maxLength: 100
        address:
          type: string
          maxLength: 500
        phone:
          type: string
        gstin:
          type: string
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        capacity:
          type: integer
          maximum: 32767
          minimum: 1
          description: Number of open jobs at which the centre is busy.
        is_active:
          type: boolean
        is_accepting_jobs:
          type: boolean
    PatchedCleaningIntervalRequest:
      type: object
      description: The organisation's estimate for filters that have no interval of
        their own.
      properties:
        interval_km:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
        interval_hours:
          type: integer
          maximum: 50000
          minimum: 1
          nullable: true
    PatchedEmployeeInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        phone:
          type: string
        role:
          $ref: '#/components/schemas/EmployeeRole'
        centre_id:
          type: string
          format: uuid
          nullable: true
          description: Required for centre staff, and ignored for an admin.
        is_active:
          type: boolean
    PatchedNotificationPreferencesRequest:
      type: object
      properties:
        is_action_push_enabled:
          type: boolean
          description: Comments, reminders, and jobs that wait for this user's side.
        is_progress_push_enabled:
          type: boolean
          description: Every other change to a job.
        is_account_push_enabled:
          type: boolean
          description: Approval or rejection of the user's organisation.
    PatchedOrganisationInputRequest:
      type: object
      description: An omitted state_code follows gstin.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        gstin:
          type: string
          minLength: 1
        state_code:
          type: string
          minLength: 1
          maxLength: 2
        address:
          type: string
          minLength: 1
          maxLength: 500
    PatchedProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
    PatchedQcValuesRequest:
      type: object
      properties:
        back_pressure_before_kpa:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        back_pressure_after_kpa:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        weight_before_kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        weight_after_kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        cleaning_method:
          allOf:
          - $ref: '#/components/schemas/CleaningMethod'
          nullable: true
        qc_pass:
          type: boolean
          nullable: true
        failure_reason:
          allOf:
          - $ref: '#/components/schemas/FailureReason'
          nullable: true
        failure_note:
          type: string
          maxLength: 2000
        is_not_cleaned:
          type: boolean
          description: Fails the filter and copies its before values to its after
            values.
        is_increase_confirmed:
          type: boolean
          description: Confirms an after value that is above its before value.
        version:
          type: integer
          description: The filter's version that the client last saw.
        round_number:
          type: integer
          description: The round of the values. 409 if a later one has started.
    PatchedShipmentInputRequest:
      type: object
      description: '`receiver_name` applies to Delivered, and the other fields to
        Logistics and Delivery.'
      properties:
        carrier:
          type: string
          maxLength: 100
        docket_number:
          type: string
          maxLength: 40
        challan_number:
          type: string
          maxLength: 40
        eway_bill_number:
          type: string
        receiver_name:
          type: string
          maxLength: 120
        receiver_image_id:
          type: string
          format: uuid
          nullable: true
          description: Uploaded with kind `receipt`. Null removes it.
    Pickup:
      type: object
      properties:
        address:
          type: string
          maxLength: 500
        contact_name:
          type: string
          maxLength: 120
        contact_phone:
          type: string
      required:
      - address
      - contact_name
      - contact_phone
    PickupDefaults:
      type: object
      properties:
        address:
          type: string
          maxLength: 500
        contact_name:
          type: string
          maxLength: 120
        contact_phone:
          type: string
        city:
          allOf:
          - $ref: '#/components/schemas/City'
          nullable: true
      required:
      - address
      - contact_name
      - contact_phone
      - city
    PickupInputRequest:
      type: object
      properties:
        address:
          type: string
          minLength: 1
          maxLength: 500
        contact_name:
          type: string
          minLength: 1
          maxLength: 120
        contact_phone:
          type: string
          minLength: 1
        city_id:
          type: integer
          nullable: true
          description: Remembered for the next job.
      required:
      - address
      - contact_name
      - contact_phone
    PromisedDateChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        previous_date:
          type: string
          format: date
          nullable: true
        promised_date:
          type: string
          format: date
        reason:
          type: string
        actor_name:
          type: string
        occurred_at:
          type: string
          format: date-time
      required:
      - id
      - previous_date
      - promised_date
      - reason
      - actor_name
      - occurred_at
    PromisedDateInputRequest:
      type: object
      properties:
        promised_date:
          type: string
          format: date
        reason:
          type: string
          description: Required if the job has a promised date.
          maxLength: 2000
      required:
      - promised_date
    PushPlatform:
      enum:
      - android
      - ios
      type: string
    PushRegistrationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the phone, once for each sign-in.
        platform:
          $ref: '#/components/schemas/PushPlatform'
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
          description: Register again to change it.
      required:
      - id
      - platform
      - token
    QcRound:
      type: object
      properties:
        round_number:
          type: integer
        back_pressure_before_kpa:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        back_pressure_after_kpa:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        weight_before_kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        weight_after_kg:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,3})?$
          nullable: true
        cleaning_method:
          allOf:
          - $ref: '#/components/schemas/CleaningMethod'
          nullable: true
        qc_pass:
          type: boolean
          nullable: true
        failure_reason:
          allOf:
          - $ref: '#/components/schemas/FailureReason'
          nullable: true
        failure_note:
          type: string
        is_not_cleaned:
          type: boolean
        checked_by_name:
          type: string
          nullable: true
        checked_at:
          type: string
          format: date-time
          nullable: true
      required:
      - round_number
      - back_pressure_before_kpa
      - back_pressure_after_kpa
      - weight_before_kg
      - weight_after_kg
      - cleaning_method
      - qc_pass
      - failure_reason
      - failure_note
      - is_not_cleaned
      - checked_by_name
      - checked_at
    ReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - reason
    ReasonedActionRequest:
      type: object
      properties:
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          description: The status that the client last saw. The answer is 409 if it
            has changed.
        version:
          type: integer
          description: The job's version that the client last saw. The answer is 409
            after an edit.
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - reason
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    RegistrationRequest:
      type: object
      properties:
        company_name:
          type: string
          minLength: 1
          maxLength: 200
        gstin:
          type: string
          minLength: 1
        state_code:
          type: string
          minLength: 1
          maxLength: 2
        address:
          type: string
          minLength: 1
          maxLength: 500
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          minLength: 1
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - address
      - company_name
      - email
      - gstin
      - name
      - password
      - phone
      - state_code
    ReportSource:
      enum:
      - uploaded
      - generated
      type: string
    ReportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    RequirementCode:
      enum:
      - missing_qc_values
      - missing_after_image
      - missing_report
      - outdated_report
      type: string
    ResetCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Role:
      enum:
      - oem
      - admin
      - centre_manager
      - technician
      type: string
    RoleCapability:
      type: object
      properties:
        capability:
          $ref: '#/components/schemas/Capability'
        description:
          type: string
        is_granted:
          type: boolean
      required:
      - capability
      - description
      - is_granted
    RoleSummary:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/EmployeeRole'
        holder_count:
          type: integer
          description: Active employees with this role.
        capabilities:
          type: array
          items:
            $ref: '#/components/schemas/RoleCapability'
          description: Every capability, in the same order for each role.
      required:
      - role
      - holder_count
      - capabilities
    SerialWarning:
      type: object
      description: An open job with this serial. Its details are null when the user
        may not see it.
      properties:
        ticket_number:
          type: string
          nullable: true
        centre_name:
          type: string
          nullable: true
        serial:
          type: string
      required:
      - ticket_number
      - centre_name
      - serial
    ServiceStatus:
      enum:
      - ok
      - unavailable
      - not_configured
      type: string
    Shipment:
      type: object
      description: A detail that was not recorded is an empty string.
      properties:
        carrier:
          type: string
          maxLength: 100
        docket_number:
          type: string
          maxLength: 40
        challan_number:
          type: string
          maxLength: 40
        eway_bill_number:
          type: string
        receiver_name:
          type: string
          maxLength: 120
        corrected_at:
          type: string
          format: date-time
          nullable: true
          description: The last change after the event itself.
      required:
      - carrier
      - docket_number
      - challan_number
      - eway_bill_number
      - receiver_name
      - corrected_at
    ShipmentInputRequest:
      type: object
      description: '`receiver_name` applies to Delivered, and the other fields to
        Logistics and Delivery.'
      properties:
        carrier:
          type: string
          maxLength: 100
        docket_number:
          type: string
          maxLength: 40
        challan_number:
          type: string
          maxLength: 40
        eway_bill_number:
          type: string
        receiver_name:
          type: string
          maxLength: 120
        receiver_image_id:
          type: string
          format: uuid
          nullable: true
          description: Uploaded with kind `receipt`. Null removes it.
    StageEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        action:
          $ref: '#/components/schemas/JobAction'
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          nullable: true
        to_status:
          $ref: '#/components/schemas/JobStatus'
        actor_name:
          type: string
        actor_role:
          $ref: '#/components/schemas/Role'
        note:
          type: string
          description: The action's note or reason.
        filter_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The filters that a rework or a dispute names.
        shipment:
          allOf:
          - $ref: '#/components/schemas/Shipment'
          nullable: true
        can_edit_shipment:
          type: boolean
        occurred_at:
          type: string
          format: date-time
      required:
      - id
      - action
      - from_status
      - to_status
      - actor_name
      - actor_role
      - note
      - filter_ids
      - shipment
      - can_edit_shipment
      - occurred_at
    StageTime:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/JobStatus'
        average_days:
          type: number
          format: double
          nullable: true
          description: A job's visits to the stage are added up.
        job_count:
          type: integer
          description: Delivered jobs that have left the stage.
      required:
      - status
      - average_days
      - job_count
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    Transfer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        event_id:
          type: string
          format: uuid
        from_centre_name:
          type: string
        to_centre_name:
          type: string
        reason:
          type: string
        occurred_at:
          type: string
          format: date-time
      required:
      - id
      - event_id
      - from_centre_name
      - to_centre_name
      - reason
      - occurred_at
    TransferActionRequest:
      type: object
      properties:
        from_status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          description: The status that the client last saw. The answer is 409 if it
            has changed.
        version:
          type: integer
          description: The job's version that the client last saw. The answer is 409
            after an edit.
        reason:
          type: string
          minLength: 1
          maxLength: 2000
        centre_id:
          type: string
          format: uuid
      required:
      - centre_id
      - reason
    UsageUnit:
      enum:
      - km
      - hours
      type: string
    Vehicle:
      type: object
      description: A vehicle as its latest job describes it. Rejected and cancelled
        jobs do not count.
      properties:
        vehicle_registration:
          type: string
        make:
          type: string
        model:
          type: string
        year:
          type: integer
        odometer_km:
          type: integer
        engine_hours:
          type: integer
          nullable: true
        filters:
          type: array
          items:
            $ref: '#/components/schemas/VehicleFilter'
        last_job_id:
          type: string
          format: uuid
        last_submitted_at:
          type: string
          format: date-time
      required:
      - vehicle_registration
      - make
      - model
      - year
      - odometer_km
      - engine_hours
      - filters
      - last_job_id
      - last_submitted_at
    VehicleFilter:
      type: object
      properties:
        serial:
          type: string
        type:
          $ref: '#/components/schemas/FilterType'
      required:
      - serial
      - type
    VehicleModelFigures:
      type: object
      description: Figures of the jobs that were first delivered in the range. Null
        means no data.
      properties:
        delivered_job_count:
          type: integer
        turnaround_days:
          type: number
          format: double
          nullable: true
          description: Mean time from Accepted to the first Delivered.
        dispute_count:
          type: integer
        filter_count:
          type: integer
        passed_count:
          type: integer
        pass_rate_percent:
          type: number
          format: double
          nullable: true
          description: On each filter's latest finished round.
        first_round_pass_rate_percent:
          type: number
          format: double
          nullable: true
          description: A rework counts as a failure.
        back_pressure_reduction_percent:
          type: number
          format: double
          nullable: true
          description: Mean over the filters that were cleaned.
        make:
          type: string
        model:
          type: string
      required:
      - delivered_job_count
      - turnaround_days
      - dispute_count
      - filter_count
      - passed_count
      - pass_rate_percent
      - first_round_pass_rate_percent
      - back_pressure_reduction_percent
      - make
      - model
    VehicleOffRoadRequest:
      type: object
      properties:
        is_vehicle_off_road:
          type: boolean
      required:
      - is_vehicle_off_road
    ErrorItem:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the cause.
        detail:
          type: string
        attr:
          type: string
          nullable: true
          description: Path of the field.
      required:
      - code
      - detail
      - attr
    ErrorResponse:
      type: object
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorItem'
      required:
      - type
      - errors
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: Any 4xx or 5xx response.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
