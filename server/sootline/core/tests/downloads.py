from asgiref.sync import async_to_sync


@async_to_sync
async def read_download(response):
    assert response.status_code == 200
    return b"".join([chunk async for chunk in response.streaming_content])
