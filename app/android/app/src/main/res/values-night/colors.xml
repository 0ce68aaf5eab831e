<resources>
    <color name="page">#1A1C22</color>
</resources>
