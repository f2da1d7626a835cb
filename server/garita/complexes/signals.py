from django.dispatch import Signal

# Sent inside the move-out's transaction, with the argument `resident`.
resident_moved_out = Signal()
