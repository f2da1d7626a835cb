from django.dispatch import Signal

# Sent once for each new visit, inside its transaction, with the argument `visit`.
# The visit's complex, unit, entry_gate, entry_staff, guest_pass and guest_pass.host are already loaded.
visit_entered = Signal()
