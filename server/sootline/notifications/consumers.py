import asyncio
import json
import time
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import APIException
from rest_framework_simplejwt.tokens import AccessToken

from sootline.accounts.tokens import authenticate_access_token
from sootline.notifications.events import ACCOUNT_CHANGED, get_group_names

AUTHENTICATION_TIMEOUT_SECONDS = 10
# The client refreshes its access token before it connects again.
UNAUTHORIZED_CLOSE_CODE = 4401


class UpdatesConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]
    """Forwards invalidation events, from a valid `authenticate` message until its token expires."""

    async def __call__(self, *args: Any) -> None:
        self.has_received_message = False
        # Channels discards these memberships on disconnect.
        self.groups: set[str] = set()
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS) as self.deadline:
                await super().__call__(*args)
        except TimeoutError:
            await self._close_unauthorized()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        is_first_message, self.has_received_message = not self.has_received_message, True
        match parse_json(text_data):
            case {"type": "authenticate", "token": str(token)} if is_first_message:
                await self._authenticate_token(token)
            case _ if is_first_message:
                await self._close_unauthorized()
            # Clients cannot see protocol-level pings, so they detect a dead link with this one.
            case {"type": "ping"} if self.groups:
                await self.send_json({"type": "pong"})

    async def forward_event(self, message: dict[str, Any]) -> None:
        event = message["event"]
        if event["type"] == ACCOUNT_CHANGED:
            await self._authorize_connection()
        # A message may have been queued before the connection left its group.
        if message["group_name"] in self.groups:
            await self.send_json(event)

    async def _authenticate_token(self, access_token: str) -> None:
        self.access_token = access_token
        if await self._authorize_connection():
            self._extend_deadline_to_expiry()
            # No event is missed after this one, so the client refetches when it arrives.
            await self.send_json({"type": "connection.ready"})

    async def _authorize_connection(self) -> bool:
        """Join exactly the groups of the token's user, or close if the token is not accepted."""
        try:
            user = await database_sync_to_async(authenticate_access_token)(self.access_token)
        except APIException:
            await self._close_unauthorized()
            return False
        await self._set_groups(get_group_names(user))
        return True

    async def _set_groups(self, group_names: set[str]) -> None:
        former_group_names, self.groups = self.groups, group_names
        for group_name in former_group_names - group_names:
            await self.channel_layer.group_discard(group_name, self.channel_name)
        for group_name in group_names - former_group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)

    def _extend_deadline_to_expiry(self) -> None:
        # simplejwt annotates the encoded string as Token.
        token = AccessToken(self.access_token, verify=False)  # type: ignore[arg-type]
        remaining_seconds = token["exp"] - time.time()
        self.deadline.reschedule(asyncio.get_running_loop().time() + remaining_seconds)

    async def _close_unauthorized(self) -> None:
        await self._set_groups(set())
        await self.close(UNAUTHORIZED_CLOSE_CODE)


def parse_json(text: str | None) -> object:
    """Return None for a binary frame, or for text that is not JSON."""
    try:
        return json.loads(text or "")
    except (ValueError, RecursionError):
        return None
