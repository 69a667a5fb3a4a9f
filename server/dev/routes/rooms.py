from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

# ffmpeg -f lavfi -i testsrc=d=10:s=320x180:r=10 -pix_fmt yuv420p -crf 34 -movflags +faststart test_stream.mp4
TEST_STREAM_PATH = Path(__file__).parents[1] / "assets" / "test_stream.mp4"

router = APIRouter()


@router.get("/test-stream.mp4")
async def get_test_stream() -> FileResponse:
    return FileResponse(TEST_STREAM_PATH)
