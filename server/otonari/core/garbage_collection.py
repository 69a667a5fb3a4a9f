import gc

# The default is 700, which promotes the objects of every request in progress to the older generations.
YOUNG_GENERATION_THRESHOLD = 50_000


def configure_garbage_collection() -> None:
    """Call once the application is built. A full collection over its objects would stall every socket."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
