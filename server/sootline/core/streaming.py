from collections.abc import AsyncIterator, Iterator
from typing import IO

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse

CHUNK_SIZE = 256 * 1024


def iterate_file_chunks(file: IO[bytes]) -> Iterator[bytes]:
    """Yield the rest of `file`, and close it."""
    with file:
        while chunk := file.read(CHUNK_SIZE):
            yield chunk


def build_download_response(
    chunks: Iterator[bytes], *, file_name: str, content_type: str
) -> StreamingHttpResponse:
    headers = {
        "Content-Type": content_type,
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return StreamingHttpResponse(iterate_in_thread(chunks), headers=headers)


async def iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    """Under ASGI, Django would collect a synchronous iterator's chunks before it sent any."""
    while (chunk := await sync_to_async(lambda: next(chunks, None))()) is not None:
        yield chunk
